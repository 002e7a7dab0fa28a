//! The money that brands pay in, and its return.

pub mod dto;
pub mod refunds;
pub mod routes;
pub mod service;
pub mod settlement;
