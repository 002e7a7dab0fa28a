//! Conversions: their attribution to a promoter, their commission, and the brand's decision.

pub mod attribution;
pub mod commission;
pub mod dto;
pub mod jobs;
pub mod queries;
pub mod recording;
pub mod routes;
pub mod service;
pub mod writer;
