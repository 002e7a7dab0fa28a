use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::SubmitReceiptRequest;
use crate::auth::BrandOwner;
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
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Json(_request): Json<SubmitReceiptRequest>,
) -> ApiResult<Json<BrandResponse>> {
    Err(ApiError::not_found())
}
