use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{PostbackRequest, PostbackResponse, RefundRequest};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(receive_postback))
        .routes(routes!(receive_refund))
}

/// Records a conversion, once per `orderRef`.
#[utoipa::path(
    post,
    path = "/postback/{campaignId}",
    params(("campaignId" = Uuid, Path)),
    request_body = PostbackRequest,
    security(()),
    responses((status = CREATED, body = PostbackResponse)),
)]
async fn receive_postback(
    State(_state): State<AppState>,
    Path(_id): Path<Uuid>,
    Json(_request): Json<PostbackRequest>,
) -> ApiResult<(StatusCode, Json<PostbackResponse>)> {
    Err(ApiError::not_found())
}

/// Applies a refund to a pending conversion, once per `refundRef`.
#[utoipa::path(
    post,
    path = "/postback/{campaignId}/refund",
    params(("campaignId" = Uuid, Path)),
    request_body = RefundRequest,
    security(()),
    responses((status = OK, body = PostbackResponse)),
)]
async fn receive_refund(
    State(_state): State<AppState>,
    Path(_id): Path<Uuid>,
    Json(_request): Json<RefundRequest>,
) -> ApiResult<Json<PostbackResponse>> {
    Err(ApiError::not_found())
}
