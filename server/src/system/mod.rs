//! Routes that describe the deployment itself.

pub mod routes;
