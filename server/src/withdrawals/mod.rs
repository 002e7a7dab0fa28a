//! Promoters' balances, weekly withdrawals, and their payouts.
//!
//! ```text
//! requested → processing → paid
//!                  └─────→ failed
//! ```

pub mod batches;
pub mod dto;
mod earnings;
mod eligibility;
mod payout_job;
pub mod routes;
pub mod service;
pub mod settlement;

pub use earnings::list_promoter_balances;
pub use payout_job::send_due_payouts;
