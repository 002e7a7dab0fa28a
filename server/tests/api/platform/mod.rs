mod binary;
mod config;
mod errors;
mod locales;
mod outages;
pub mod process;
mod stream;
