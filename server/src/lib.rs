//! The Vouchmint server: the HTTP API, the background jobs and the operator commands.
//!
//! Dependencies point one way: routes, jobs and cli call services, and services use entities.

pub mod audit;
pub mod auth;
pub mod batcher;
pub mod billing;
pub mod blocking;
pub mod brands;
pub mod campaigns;
pub mod cli;
pub mod clicks;
pub mod clock;
pub mod config;
pub mod conversions;
pub mod database;
pub mod deletion;
pub mod entities;
pub mod error;
pub mod events;
pub mod fundings;
pub mod http;
pub mod i18n;
pub mod jobs;
pub mod ledger;
pub mod links;
pub mod logging;
pub mod mail;
pub mod money;
pub mod notifications;
pub mod openapi;
pub mod pages;
pub mod pagination;
pub mod passkeys;
pub mod payments;
pub mod postbacks;
pub mod router;
pub mod sales;
pub mod secret_key;
pub mod server;
pub mod setup;
pub mod state;
pub mod statements;
pub mod statistics;
pub mod storage;
pub mod system;
pub mod transaction;
pub mod users;
pub mod validation;
pub mod withdrawals;

pub use server::run_server;

rust_i18n::i18n!("locales", fallback = "en");
