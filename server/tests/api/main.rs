//! Tests of the HTTP API, the jobs and the operator commands, on real PostgreSQL.

mod accounts;
mod billing;
mod brands;
mod campaigns;
mod clicks;
mod conversions;
mod deletion;
mod every_route;
mod ledger;
mod links;
mod logos;
mod notifications;
mod passkeys;
mod payments;
mod platform;
mod postbacks;
mod sales;
mod setup;
mod statements;
mod statistics;
