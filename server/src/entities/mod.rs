//! SeaORM entities, one module a table.

pub mod email_code;
pub mod email_code_attempt;
pub mod passkey;
pub mod passkey_challenge;
pub mod session;
pub mod user;
