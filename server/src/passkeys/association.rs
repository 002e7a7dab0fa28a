//! The files through which iOS and Android learn that the app may use this origin's passkeys.

use axum::extract::State;
use serde_json::{Value, json};

use crate::http::Json;
use crate::state::AppState;

pub async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    Json(json!({ "webcredentials": { "apps": state.config.ios_app_id.as_slice() } }))
}

pub async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    let fingerprints: Vec<String> = state
        .config
        .android_cert_fingerprints
        .iter()
        .map(|fingerprint| fingerprint.map(|byte| format!("{byte:02X}")).join(":"))
        .collect();
    Json(json!([{
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": state.config.android_package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}
