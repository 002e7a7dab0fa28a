//! Sign-in by emailed code, sessions, and the extractors that authorize a request.

mod attempts;
pub mod codes;
pub mod dto;
mod extractors;
mod hashing;
pub mod routes;
pub mod sessions;

pub use codes::delete_expired_codes;
pub use extractors::{BrandOwner, CurrentUser, Promoter, SignInClient, get_bearer_token};
pub use sessions::delete_expired_sessions;
