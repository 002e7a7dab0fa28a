use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{PostbackOutcome, PostbackRequest, PostbackResponse, RefundRequest};
use super::parameters::Parameters;
use super::{refunds, service};
use crate::entities::postback_log_entry::PostbackResult;
use crate::error::ApiResult;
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
    request_body(content(
        (PostbackRequest = "application/json"),
        (PostbackRequest = "application/x-www-form-urlencoded"),
    )),
    security(()),
    responses(
        (status = CREATED, body = PostbackResponse),
        (status = OK, description = "A duplicate or a test", body = PostbackOutcome),
    ),
)]
async fn receive_postback(
    State(state): State<AppState>,
    Path(campaign_id): Path<Uuid>,
    parameters: Parameters,
) -> ApiResult<(StatusCode, Json<PostbackOutcome>)> {
    let outcome = service::process_postback(&state, campaign_id, &parameters).await?;
    let status = match outcome.get_result() {
        PostbackResult::Created => StatusCode::CREATED,
        _ => StatusCode::OK,
    };
    Ok((status, Json(outcome)))
}

/// Applies a refund to a pending conversion, once per `refundRef`.
#[utoipa::path(
    post,
    path = "/postback/{campaignId}/refund",
    params(("campaignId" = Uuid, Path)),
    request_body(content(
        (RefundRequest = "application/json"),
        (RefundRequest = "application/x-www-form-urlencoded"),
    )),
    security(()),
    responses((status = OK, body = PostbackResponse)),
)]
async fn receive_refund(
    State(state): State<AppState>,
    Path(campaign_id): Path<Uuid>,
    parameters: Parameters,
) -> ApiResult<Json<PostbackResponse>> {
    Ok(Json(
        refunds::process_refund(&state, campaign_id, &parameters).await?,
    ))
}
