mod binary;
mod config;
mod errors;
mod locales;
mod outages;
mod process;
mod stream;
