//! Settings from environment variables, validated at start.

mod parsers;
mod variable;

use std::net::SocketAddr;
use std::num::{NonZeroU32, NonZeroUsize};
use std::time::Duration;

use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

use self::parsers::{
    parse_fingerprint, parse_list, parse_network, parse_origin, parse_seconds,
    parse_socket_address, parse_url, parse_value, parse_version,
};
use self::variable::{ConfigError, Variable};
use crate::secret_key::SecretKey;
use crate::validation::validate_email;

const POSITIVE_INTEGER: &str = "a positive integer";
const VERSION: &str = "a version such as 1.2.0";

/// Has no `Debug` implementation, because several values hold credentials.
#[derive(Clone)]
pub struct Config {
    pub database_url: Url,
    pub database_pool_size: NonZeroU32,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub secret_key: SecretKey,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub storage_url: Url,
    pub bank_transfer_instructions: String,
    pub latest_app_version: String,
    pub min_app_version: String,
    pub support_email: Option<String>,
    pub ios_app_id: Option<String>,
    pub android_package_name: String,
    pub android_cert_fingerprints: Vec<[u8; 32]>,
    pub trusted_proxies: Vec<IpNet>,
    pub cors_allowed_origins: Vec<HeaderValue>,
    pub request_timeout: Duration,
    /// The timeout for SMTP, the object store, the payments provider and batched statements.
    pub dependency_timeout: Duration,
    pub sign_in_requests_per_minute: NonZeroU32,
    pub user_requests_per_minute: NonZeroU32,
    pub max_streams_per_user: NonZeroUsize,
}

impl Config {
    pub fn from_environment() -> Result<Self, ConfigError> {
        Self::from_variables(|name| std::env::var(name).ok())
    }

    pub fn from_variables(get_value: impl Fn(&str) -> Option<String>) -> Result<Self, ConfigError> {
        let read_variable = |name, expected| Variable {
            name,
            expected,
            value: get_value(name),
        };
        Ok(Self {
            database_url: read_variable(
                "DATABASE_URL",
                "postgres://user:password@host:port/database",
            )
            .parse_required(|text| parse_url(text, &["postgres", "postgresql"]))?,
            database_pool_size: read_variable("DATABASE_POOL_SIZE", POSITIVE_INTEGER)
                .parse_or("16", parse_value)?,
            bind_address: read_variable("BIND_ADDRESS", "host:port")
                .parse_required(parse_socket_address)?,
            public_url: read_variable("PUBLIC_URL", "an origin such as https://vouchmint.example")
                .parse_required(parse_origin)?,
            secret_key: read_variable("SECRET_KEY", "at least 32 characters")
                .parse_required(SecretKey::new)?,
            smtp_url: read_variable("SMTP_URL", "smtp://host:port or smtps://user:password@host")
                .parse_required(|text| parse_url(text, &["smtp", "smtps"]))?,
            mail_from: read_variable("MAIL_FROM", "an email address, or Name <address>")
                .parse_required(parse_value)?,
            storage_url: read_variable("STORAGE_URL", "file:///directory or s3://bucket")
                .parse_required(|text| parse_url(text, &["file", "s3"]))?,
            bank_transfer_instructions: read_variable(
                "BANK_TRANSFER_INSTRUCTIONS",
                "the checkout page's text",
            )
            .parse_required(parse_value)?,
            latest_app_version: read_variable("LATEST_APP_VERSION", VERSION)
                .parse_or("1.0.0", parse_version)?,
            min_app_version: read_variable("MIN_APP_VERSION", VERSION)
                .parse_or("1.0.0", parse_version)?,
            support_email: read_variable("SUPPORT_EMAIL", "an email address")
                .parse_optional(|text| validate_email("SUPPORT_EMAIL", text).ok())?,
            ios_app_id: read_variable("IOS_APP_ID", "TEAM_ID.BUNDLE_ID")
                .parse_optional(parse_value)?,
            android_package_name: read_variable("ANDROID_PACKAGE_NAME", "an application id")
                .parse_or("com.vouchmint.app", parse_value)?,
            android_cert_fingerprints: read_variable(
                "ANDROID_CERT_FINGERPRINTS",
                "comma-separated SHA-256 fingerprints in hexadecimal",
            )
            .parse_or("", |text| parse_list(text, parse_fingerprint))?,
            trusted_proxies: read_variable(
                "TRUSTED_PROXIES",
                "comma-separated IP addresses or CIDR ranges",
            )
            .parse_or("", |text| parse_list(text, parse_network))?,
            cors_allowed_origins: read_variable(
                "CORS_ALLOWED_ORIGINS",
                "comma-separated origins, or *",
            )
            .parse_or("", |text| parse_list(text, parse_value))?,
            request_timeout: read_variable("REQUEST_TIMEOUT_SECONDS", POSITIVE_INTEGER)
                .parse_or("30", parse_seconds)?,
            dependency_timeout: read_variable("DEPENDENCY_TIMEOUT_SECONDS", POSITIVE_INTEGER)
                .parse_or("8", parse_seconds)?,
            sign_in_requests_per_minute: read_variable(
                "SIGN_IN_REQUESTS_PER_MINUTE",
                POSITIVE_INTEGER,
            )
            .parse_or("600", parse_value)?,
            user_requests_per_minute: read_variable("USER_REQUESTS_PER_MINUTE", POSITIVE_INTEGER)
                .parse_or("6000", parse_value)?,
            max_streams_per_user: read_variable("MAX_STREAMS_PER_USER", POSITIVE_INTEGER)
                .parse_or("20", parse_value)?,
        })
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}
