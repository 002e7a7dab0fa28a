use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::logo::build_logo_url;
use crate::billing::get_grace_end;
use crate::config::Config;
use crate::entities::brand::{self, PlanStatus};
use crate::entities::category::Category;
use crate::http::deserialize_nullable;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateBrandRequest {
    /// 1 to 80 characters.
    pub name: String,
    /// Required unless `category` is `local`.
    pub website: Option<String>,
    pub category: Category,
}

/// Absent fields keep their values.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateBrandRequest {
    pub name: Option<String>,
    /// `null` removes it.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub website: Option<Option<String>>,
    pub category: Option<Category>,
}

/// A brand as its owner sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandResponse {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub website: Option<String>,
    pub category: Category,
    #[schema(required)]
    pub logo_url: Option<String>,
    pub plan_status: PlanStatus,
    /// The store's product id; null for a plan that the operator activated.
    #[schema(required)]
    pub plan_id: Option<String>,
    #[schema(required)]
    pub plan_renews_at: Option<DateTime<Utc>>,
    /// Set while `planStatus` is `grace`.
    #[schema(required)]
    pub plan_grace_ends_at: Option<DateTime<Utc>>,
}

/// A brand as any signed-in user sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicBrandResponse {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub website: Option<String>,
    pub category: Category,
    #[schema(required)]
    pub logo_url: Option<String>,
}

#[derive(ToSchema)]
pub struct UploadLogoRequest {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

impl BrandResponse {
    pub fn new(config: &Config, brand: brand::Model) -> Self {
        Self {
            plan_grace_ends_at: get_grace_end(&brand),
            id: brand.id,
            owner_id: brand.owner_id,
            name: brand.name,
            website: brand.website,
            category: brand.category,
            logo_url: brand.logo_name.map(|name| build_logo_url(config, &name)),
            plan_status: brand.plan_status,
            plan_id: brand.plan_id,
            plan_renews_at: brand.plan_renews_at,
        }
    }
}

impl PublicBrandResponse {
    pub fn new(config: &Config, brand: brand::Model) -> Self {
        Self {
            id: brand.id,
            name: brand.name,
            website: brand.website,
            category: brand.category,
            logo_url: brand.logo_name.map(|name| build_logo_url(config, &name)),
        }
    }
}
