//! Tests that take their routes from the OpenAPI document, so that a new route is covered at once.

mod access;
mod fixture;
mod malformed_input;
mod operations;
