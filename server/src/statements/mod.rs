pub mod csv_format;
pub mod dto;
pub mod routes;
