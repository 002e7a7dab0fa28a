//! API tests.

mod links;
