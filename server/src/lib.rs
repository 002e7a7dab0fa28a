//! The Vouchmint server.
