//! CSV statements, streamed from a short-lived signed URL.

mod conversion_statements;
mod csv_format;
mod csv_locale;
mod csv_stream;
mod download;
pub mod dto;
mod payment_statements;
pub mod routes;
mod service;

pub use csv_format::is_formula;
