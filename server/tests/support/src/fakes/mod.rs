//! Fake implementations of the server's `Dependencies`.

mod clock;
mod mailer;
mod receipt_verifier;

pub use clock::FakeClock;
pub use mailer::FakeMailer;
pub use receipt_verifier::FakeReceiptVerifier;
