mod approval;
mod budget;
mod lists;
mod locked_brands;
mod voiding;
