//! Sales and refunds reported by a brand's server. Programmers read these errors, so they are
//! technical English.

mod authentication;
pub mod dto;
pub mod log;
mod parameters;
mod refunds;
pub mod routes;
mod service;

pub use service::TEST_CLICK_ID;
