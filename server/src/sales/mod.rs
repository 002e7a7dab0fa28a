//! Sales that a brand owner records in the app, by link code.

pub mod dto;
pub mod routes;
mod service;
