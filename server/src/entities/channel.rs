use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Where a link was shared. `direct` is an untagged link; `code` is a sale by link code.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Channel {
    Direct,
    Instagram,
    Tiktok,
    Whatsapp,
    Youtube,
    Facebook,
    X,
    Email,
    Website,
    Code,
}
