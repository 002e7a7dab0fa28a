use axum::body::Body;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{CreateStatementRequest, StatementResponse};
use super::service;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Json, Path, render_error_page};
use crate::i18n::Language;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_statement))
        .routes(routes!(download_statement))
}

/// Returns a short-lived download URL for a CSV statement.
///
/// `Accept-Language` sets the headings. The caller's country sets the separators.
#[utoipa::path(
    post,
    path = "/statements",
    request_body = CreateStatementRequest,
    responses((status = CREATED, body = StatementResponse)),
)]
async fn create_statement(
    State(state): State<AppState>,
    user: CurrentUser,
    language: Language,
    Json(request): Json<CreateStatementRequest>,
) -> ApiResult<(StatusCode, Json<StatementResponse>)> {
    let statement = service::create_download_url(&state, user, language, request).await?;
    Ok((StatusCode::CREATED, Json(statement)))
}

/// Streams a statement. A failure aborts the response, so a partial file never looks complete.
#[utoipa::path(
    get,
    path = "/statements/{token}",
    responses((status = OK, content_type = "text/csv", body = String)),
    security(()),
)]
async fn download_statement(
    State(state): State<AppState>,
    language: Language,
    Path(token): Path<String>,
) -> Response {
    let file = match service::open_statement(&state, &token).await {
        Ok(file) => file,
        Err(error) => return render_error_page(&error, language, "pages.statement_expired"),
    };
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (
            header::CONTENT_DISPOSITION,
            &format!("attachment; filename=\"{}\"", file.name),
        ),
    ];
    (headers, Body::from_stream(file.content)).into_response()
}
