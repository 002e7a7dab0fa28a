//! `TestApp`, its builders, and the fakes that the dev entry point shares with the tests.

mod accounts;
mod app;
mod authenticator;
mod campaigns;
mod client;
mod config;
mod conversions;
mod database;
pub mod fakes;
mod links;
mod payments;
mod response;
mod smtp;
mod stream;
mod wait;

pub use accounts::{TestBrandOwner, TestUser};
pub use app::{TestApp, bind_listener};
pub use authenticator::SoftwareAuthenticator;
pub use campaigns::{CampaignBuilder, TestCampaign};
pub use client::ApiClient;
pub use config::get_default_variable;
pub use conversions::TestReferral;
pub use database::{TestDatabase, connect_to_server, create_database_if_absent};
pub use links::TestLink;
pub use response::{TestResponse, assert_json_includes};
pub use smtp::SmtpListener;
pub use stream::EventStream;
pub use wait::wait_until;
