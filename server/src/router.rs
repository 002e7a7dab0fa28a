//! Merges the routes of every feature.

use axum::Router;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::http::middleware::apply_layers;
use crate::i18n::Language;
use crate::state::AppState;

pub fn merge_feature_routers() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::auth::routes::router())
        .merge(crate::billing::routes::router())
        .merge(crate::brands::routes::router())
        .merge(crate::campaigns::routes::router())
        .merge(crate::conversions::routes::router())
        .merge(crate::deletion::routes::router())
        .merge(crate::events::routes::router())
        .merge(crate::fundings::routes::router())
        .merge(crate::links::routes::router())
        .merge(crate::notifications::routes::router())
        .merge(crate::passkeys::routes::router())
        .merge(crate::payments::checkout_page::router())
        .merge(crate::postbacks::routes::router())
        .merge(crate::sales::routes::router())
        .merge(crate::setup::routes::router())
        .merge(crate::statements::routes::router())
        .merge(crate::statistics::routes::router())
        .merge(crate::system::routes::router())
        .merge(crate::users::routes::router())
        .merge(crate::withdrawals::routes::router())
}

pub fn create_router(state: AppState, extra_routes: Router<AppState>) -> Router {
    let router = Router::from(merge_feature_routers())
        .merge(crate::pages::fonts::router())
        .merge(extra_routes)
        .fallback(async || ApiError::not_found())
        .method_not_allowed_fallback(refuse_method);
    let link_router =
        Router::from(crate::clicks::routes::router()).method_not_allowed_fallback(refuse_method);
    apply_layers(router, &state.config)
        // Merged after the layers, because each of them would lower the redirect rate.
        .merge(link_router)
        .with_state(state)
}

/// Renders its own body, because link routes have no middleware that would.
async fn refuse_method(language: Language) -> Response {
    ApiError::new(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed").render_response(language)
}
