//! Tests of the HTTP API, the jobs and the operator commands, on real PostgreSQL.

mod accounts;
mod billing;
mod brands;
mod links;
mod logos;
mod platform;
