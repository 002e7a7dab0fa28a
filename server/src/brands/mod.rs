//! Brands and their logos.

pub mod dto;
pub mod logo;
mod logo_image;
mod logo_upload;
pub mod routes;
pub mod service;
