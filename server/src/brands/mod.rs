//! Brands and their logos.

pub mod dto;
pub mod logo;
mod logo_image;
pub mod routes;
pub mod service;
