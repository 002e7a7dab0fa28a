use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::SubmitReceiptRequest;
use super::service;
use crate::auth::CurrentUser;
use crate::brands::dto::BrandResponse;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(submit_receipt))
}

/// Verifies a store receipt and activates its plan. A replay extends nothing.
#[utoipa::path(
    post,
    path = "/billing/receipts",
    request_body = SubmitReceiptRequest,
    responses((status = OK, body = BrandResponse)),
)]
async fn submit_receipt(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<SubmitReceiptRequest>,
) -> ApiResult<Json<BrandResponse>> {
    // Not `BrandOwner`: campaigns keep running, and renewing, while their owner is only a promoter.
    let brand_id = user
        .brand_id
        .ok_or_else(|| ApiError::forbidden("brand_required"))?;
    let brand = service::submit_receipt(&state, brand_id, &request.receipt).await?;
    Ok(Json(BrandResponse::new(&state.config, brand)))
}
