use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_config))
        .routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConfigResponse {
    latest_version: String,
    min_version: String,
    #[schema(required)]
    support_email: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    status: &'static str,
}

/// Returns the app versions that the server supports.
#[utoipa::path(get, path = "/config", security(()), responses((status = OK, body = ConfigResponse)))]
async fn get_config(State(state): State<AppState>) -> Json<ConfigResponse> {
    Json(ConfigResponse {
        latest_version: state.config.latest_app_version.clone(),
        min_version: state.config.min_app_version.clone(),
        support_email: state.config.support_email.clone(),
    })
}

/// Returns 200 when the database answers, and 503 otherwise.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = HealthResponse)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<HealthResponse>> {
    state.db.ping().await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
