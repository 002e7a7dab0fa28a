//! The page that a link opens when its campaign has no destination.

use askama::Template;
use axum::response::Response;
use qrcodegen::{QrCode, QrCodeEcc};
use sea_orm::{ActiveEnum, EntityTrait};
use uuid::Uuid;

use crate::brands::dto::PublicBrandResponse;
use crate::entities::brand;
use crate::entities::campaign::{self, CampaignStatus};
use crate::error::{ApiError, ApiResult};
use crate::i18n::Language;
use crate::links::code::build_link_url;
use crate::pages::render_page;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "offer.html")]
struct OfferPage<'a> {
    language: Language,
    brand: PublicBrandResponse,
    campaign: campaign::Model,
    code: &'a str,
    qr_code: QrCode,
}

impl OfferPage<'_> {
    /// Returns SVG path data with a unit square for each dark module.
    fn build_qr_code_path(&self) -> String {
        let size = self.qr_code.size();
        (0..size)
            .flat_map(|y| (0..size).map(move |x| (x, y)))
            .filter(|&(x, y)| self.qr_code.get_module(x, y))
            .map(|(x, y)| format!("M{x} {y}h1v1h-1z"))
            .collect()
    }
}

pub async fn render_offer_page(
    state: &AppState,
    campaign_id: Uuid,
    code: &str,
    language: Language,
) -> ApiResult<Response> {
    let campaign = campaign::Entity::find_by_id(campaign_id)
        .one(&state.db)
        .await?
        .ok_or_else(ApiError::not_found)?;
    let brand = brand::Entity::find_by_id(campaign.brand_id)
        .one(&state.db)
        .await?
        .ok_or_else(ApiError::not_found)?;
    // The same content as the promoter's QR code in the app, so the brand scans either.
    let qr_code = QrCode::encode_text(&build_link_url(&state.config, code), QrCodeEcc::Medium)
        .map_err(ApiError::internal)?;
    render_page(&OfferPage {
        language,
        brand: PublicBrandResponse::new(&state.config, brand),
        campaign,
        code,
        qr_code,
    })
}
