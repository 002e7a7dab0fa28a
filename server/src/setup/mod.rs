//! What a brand needs to connect its shop: the secret, the postback log and the tracking script.

pub mod dto;
pub mod routes;
mod service;
