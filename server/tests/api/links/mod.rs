mod join;
mod list;
