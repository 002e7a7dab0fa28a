use axum::extract::multipart::MultipartRejection;
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{
    BrandResponse, CreateBrandRequest, PublicBrandResponse, UpdateBrandRequest, UploadLogoRequest,
};
use super::logo_upload::{MAX_UPLOAD_BODY_BYTES, read_upload};
use super::{logo, service};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_brand))
        .routes(routes!(get_brand))
        .routes(routes!(get_own_brand, update_own_brand))
        .routes(routes!(upload_brand_logo).layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES)))
        .routes(routes!(get_logo))
}

/// Creates the caller's brand. An account has at most one.
#[utoipa::path(
    post,
    path = "/brands",
    request_body = CreateBrandRequest,
    responses((status = CREATED, body = BrandResponse)),
)]
async fn create_brand(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateBrandRequest>,
) -> ApiResult<(StatusCode, Json<BrandResponse>)> {
    let brand = service::create_brand(&state, user.user_id, request).await?;
    Ok((
        StatusCode::CREATED,
        Json(BrandResponse::new(&state.config, brand)),
    ))
}

/// Returns a brand's public details.
#[utoipa::path(
    get,
    path = "/brands/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = PublicBrandResponse)),
)]
async fn get_brand(
    State(state): State<AppState>,
    _user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PublicBrandResponse>> {
    let brand = service::get_brand(&state, id).await?;
    Ok(Json(PublicBrandResponse::new(&state.config, brand)))
}

/// Returns the caller's brand, or 404 when there is none.
#[utoipa::path(get, path = "/me/brand", responses((status = OK, body = BrandResponse)))]
async fn get_own_brand(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<BrandResponse>> {
    let brand = service::get_brand(&state, get_own_brand_id(user)?).await?;
    Ok(Json(BrandResponse::new(&state.config, brand)))
}

/// Updates the caller's brand.
#[utoipa::path(
    patch,
    path = "/me/brand",
    request_body = UpdateBrandRequest,
    responses((status = OK, body = BrandResponse)),
)]
async fn update_own_brand(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<UpdateBrandRequest>,
) -> ApiResult<Json<BrandResponse>> {
    let brand = service::update_brand(&state, get_own_brand_id(user)?, request).await?;
    Ok(Json(BrandResponse::new(&state.config, brand)))
}

/// Replaces the logo with a PNG, JPEG or WebP image of at most 10 MB and 8,192 pixels a side.
#[utoipa::path(
    put,
    path = "/me/brand/logo",
    request_body(content = UploadLogoRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = BrandResponse)),
)]
async fn upload_brand_logo(
    State(state): State<AppState>,
    user: CurrentUser,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<BrandResponse>> {
    let brand_id = get_own_brand_id(user)?;
    let upload = read_upload(multipart).await?;
    let brand = service::replace_logo(&state, brand_id, upload).await?;
    Ok(Json(BrandResponse::new(&state.config, brand)))
}

/// Returns the image at a brand's `logoUrl`.
#[utoipa::path(
    get,
    path = "/logos/{name}",
    params(("name" = String, Path)),
    security(()),
    responses((status = OK, content(("image/png"), ("image/jpeg")))),
)]
async fn get_logo(
    State(state): State<AppState>,
    Path(name): Path<String>,
) -> ApiResult<impl IntoResponse> {
    let file = logo::read_logo(&state, &name).await?;
    let headers = [
        (header::CONTENT_TYPE, file.content_type),
        (header::CACHE_CONTROL, "public, max-age=31536000, immutable"),
    ];
    Ok((headers, file.content))
}

/// These routes do not need the brand role: a user sets the brand up before taking that role.
fn get_own_brand_id(user: CurrentUser) -> ApiResult<Uuid> {
    user.brand_id.ok_or_else(ApiError::not_found)
}
