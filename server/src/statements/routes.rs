use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{CreateStatementRequest, StatementResponse};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_statement))
}

/// Returns a short-lived download URL for a CSV statement.
#[utoipa::path(
    post,
    path = "/statements",
    request_body = CreateStatementRequest,
    responses((status = CREATED, body = StatementResponse)),
)]
async fn create_statement(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Json(_request): Json<CreateStatementRequest>,
) -> ApiResult<(StatusCode, Json<StatementResponse>)> {
    Err(ApiError::not_found())
}
