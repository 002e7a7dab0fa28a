use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{
    BrandResponse, CreateBrandRequest, PublicBrandResponse, UpdateBrandRequest, UploadLogoRequest,
};
use crate::auth::{BrandOwner, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_brand))
        .routes(routes!(get_brand))
        .routes(routes!(get_own_brand))
        .routes(routes!(update_own_brand))
        .routes(routes!(upload_brand_logo))
}

/// Creates the caller's brand. An account has at most one.
#[utoipa::path(
    post,
    path = "/brands",
    request_body = CreateBrandRequest,
    responses((status = CREATED, body = BrandResponse)),
)]
async fn create_brand(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Json(_request): Json<CreateBrandRequest>,
) -> ApiResult<(StatusCode, Json<BrandResponse>)> {
    Err(ApiError::not_found())
}

/// Returns a brand's public details.
#[utoipa::path(
    get,
    path = "/brands/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = PublicBrandResponse)),
)]
async fn get_brand(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<PublicBrandResponse>> {
    Err(ApiError::not_found())
}

/// Returns the caller's brand, or 404 when there is none.
#[utoipa::path(
    get,
    path = "/me/brand",
    responses((status = OK, body = BrandResponse)),
)]
async fn get_own_brand(
    State(_state): State<AppState>,
    _caller: BrandOwner,
) -> ApiResult<Json<BrandResponse>> {
    Err(ApiError::not_found())
}

/// Updates the caller's brand.
#[utoipa::path(
    patch,
    path = "/me/brand",
    request_body = UpdateBrandRequest,
    responses((status = OK, body = BrandResponse)),
)]
async fn update_own_brand(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Json(_request): Json<UpdateBrandRequest>,
) -> ApiResult<Json<BrandResponse>> {
    Err(ApiError::not_found())
}

/// Replaces the logo with a PNG, JPEG or WebP image of at most 10 MB.
#[utoipa::path(
    put,
    path = "/me/brand/logo",
    request_body(content = UploadLogoRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = BrandResponse)),
)]
async fn upload_brand_logo(
    State(_state): State<AppState>,
    _caller: BrandOwner,
) -> ApiResult<Json<BrandResponse>> {
    Err(ApiError::not_found())
}
