use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::users::dto::UserResponse;

#[derive(Deserialize, ToSchema)]
pub struct RequestCodeRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    pub email: String,
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct SessionResponse {
    /// The bearer token. It lasts 90 days from its last use.
    pub token: String,
    pub user: UserResponse,
}
