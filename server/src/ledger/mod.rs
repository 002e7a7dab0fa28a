//! The only module that changes a balance or a conversion's state.
//!
//! ```text
//! received → pending → awaiting_funds → available ⇄ processing → paid
//!               ├→ rejected     │            │
//!               └→ voided ←─────┴────────────┘
//! ```
//!
//! Each file adds one group of operations to `LedgerTransaction`.

mod account_closure;
mod brand_funds;
mod chunks;
mod commissions;
mod moves;
mod payouts;
mod transaction;

pub use chunks::CHUNK_SIZE;
pub use transaction::LedgerTransaction;
