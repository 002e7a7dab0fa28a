mod approval;
mod budget;
mod lists;
mod voiding;
