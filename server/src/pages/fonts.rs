//! The Latin subsets of the app's typefaces.

use axum::Router;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::routing::{MethodRouter, get};

use crate::state::AppState;

const OUTFIT: &[u8] = include_bytes!("../../assets/fonts/outfit.woff2");
const UNBOUNDED: &[u8] = include_bytes!("../../assets/fonts/unbounded-500.woff2");

pub fn router() -> Router<AppState> {
    Router::new()
        .route("/fonts/outfit.woff2", serve_font(OUTFIT))
        .route("/fonts/unbounded-500.woff2", serve_font(UNBOUNDED))
}

fn serve_font(font: &'static [u8]) -> MethodRouter<AppState> {
    let headers = [
        (CONTENT_TYPE, "font/woff2"),
        (CACHE_CONTROL, "public, max-age=31536000, immutable"),
    ];
    get((headers, font))
}
