pub mod dto;
pub mod routes;
pub mod verifier;
