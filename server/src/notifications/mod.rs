//! The notifications inbox. Features add to it through `AppTransaction::queue_notification`.

mod batch;
pub mod dto;
pub mod routes;
mod service;

pub use batch::{NewNotification, NotificationBatch};
