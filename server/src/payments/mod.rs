//! The interface to whatever moves real money, and its implementation for an operator who does so
//! by bank transfer.

pub mod checkout_page;
mod manual;
mod provider;

pub use manual::ManualPaymentsProvider;
pub use provider::{
    Checkout, CheckoutRequest, PaymentsProvider, PayoutRequest, PayoutResult, call_with_timeout,
};
