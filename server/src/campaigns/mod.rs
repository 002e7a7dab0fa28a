//! Campaigns: editing, status changes, budgets, and how promoters find them.

mod announcements;
pub mod budget;
mod checklist;
pub(crate) mod details;
mod discovery;
pub mod dto;
mod fields;
pub mod payment_record;
pub mod routes;
pub mod search;
pub mod secret;
pub mod service;
pub mod status;
