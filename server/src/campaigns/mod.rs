pub mod announcements;
pub mod budget;
pub mod dto;
pub mod routes;
pub mod status;
