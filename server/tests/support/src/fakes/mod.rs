//! Fake implementations of the server's `Dependencies`.

mod clock;
mod mailer;
mod payments_provider;
mod receipt_verifier;

pub use clock::FakeClock;
pub use mailer::FakeMailer;
pub use payments_provider::{FakePaymentsProvider, PayoutMode};
pub use receipt_verifier::FakeReceiptVerifier;
