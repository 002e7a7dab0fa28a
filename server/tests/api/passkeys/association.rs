use serde_json::json;
use test_support::TestApp;

use super::ANDROID_FINGERPRINT;

#[tokio::test]
async fn apple_association_names_the_app() {
    let app_id = "ABCDE12345.com.vouchmint.app";
    let app = TestApp::start_with(|config, _| config.ios_app_id = Some(app_id.to_owned())).await;

    let response = app
        .create_client()
        .get("/.well-known/apple-app-site-association")
        .await;

    response.assert_json(json!({ "webcredentials": { "apps": [app_id] } }));
}

#[tokio::test]
async fn android_association_names_the_signing_certificate() {
    let app = TestApp::start_with(|config, _| {
        config.android_cert_fingerprints = vec![ANDROID_FINGERPRINT]
    })
    .await;

    let response = app
        .create_client()
        .get("/.well-known/assetlinks.json")
        .await;

    let fingerprint = ["0A"; 32].join(":");
    response.assert_json(json!([{ "target": { "sha256_cert_fingerprints": [fingerprint] } }]));
}
