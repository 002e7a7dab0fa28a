//! Web pages for people outside the app. Every template extends `templates/base.html`.

pub mod fonts;
mod money_format;
mod render;

pub use money_format::format_money;
pub use render::{COPY_SCRIPT, STYLESHEET, render_message_page, render_page};
