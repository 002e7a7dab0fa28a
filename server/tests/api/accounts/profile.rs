use serde_json::json;
use test_support::TestApp;

#[tokio::test]
async fn update_stores_every_field() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let profile = json!({
        "displayName": "山田, 花子",
        "country": "JP",
        "currency": "JPY",
        "roles": ["promoter", "brand"],
        "language": "zh-Hans",
        "pushToken": "device-token",
        "mutedAlerts": ["campaigns"],
    });

    user.patch("/me", profile.clone()).await.assert_status(200);

    user.get("/me").await.assert_json(profile);
}

#[tokio::test]
async fn empty_update_changes_nothing() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let expected_profile = promoter.get("/me").await.json();

    let response = promoter.patch("/me", json!({})).await;

    assert_eq!(response.json(), expected_profile);
}

#[tokio::test]
async fn optional_settings_can_be_cleared() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let settings = json!({ "language": "ja", "pushToken": "token", "mutedAlerts": ["payments"] });
    user.patch("/me", settings).await.assert_status(200);
    let cleared_settings = json!({ "language": null, "pushToken": null, "mutedAlerts": [] });

    let response = user.patch("/me", cleared_settings.clone()).await;

    response.assert_json(cleared_settings);
}

#[tokio::test]
async fn update_normalizes_typed_values() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let profile = json!({ "displayName": " Name ", "country": "br", "roles": ["brand", "brand"] });

    let response = user.patch("/me", profile).await;

    response.assert_json(json!({ "displayName": "Name", "country": "BR", "roles": ["brand"] }));
}

#[tokio::test]
async fn refusal_names_the_invalid_field() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (field, value) in [
        ("displayName", json!("  ")),
        ("displayName", json!("a".repeat(81))),
        ("displayName", json!("a\0b")),
        ("country", json!("ZZ")),
        ("country", json!("")),
        ("currency", json!("KWD")),
        ("roles", json!([])),
        ("roles", json!(["admin"])),
        ("language", json!("ko")),
    ] {
        user.patch("/me", json!({ field: value }))
            .await
            .assert_field_error(field);
    }
}

#[tokio::test]
async fn update_cannot_change_an_email_address() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let changes = json!({ "email": "other@example.com", "payoutEmail": "other@example.com" });

    let response = user.patch("/me", changes).await;

    response.assert_json(json!({ "email": user.email, "payoutEmail": null }));
}

#[tokio::test]
async fn brand_route_needs_the_brand_role() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;

    promoter
        .get("/me/campaigns")
        .await
        .assert_error(403, "brand_role_required");
}

#[tokio::test]
async fn brand_route_needs_a_brand() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.patch("/me", json!({ "roles": ["brand"] }))
        .await
        .assert_status(200);

    user.get("/me/campaigns")
        .await
        .assert_error(403, "brand_required");
}
