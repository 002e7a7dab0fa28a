use chrono::TimeDelta;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestBrandOwner, TestResponse};

async fn send_campaign(owner: &TestBrandOwner, builder: CampaignBuilder) -> TestResponse {
    owner.post("/campaigns", builder.build_request()).await
}

#[tokio::test]
async fn title_destination_and_commission_are_enough_for_a_draft() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    let response = send_campaign(&owner, CampaignBuilder::new()).await;

    response.assert_status(201).assert_json(json!({
        "status": "draft",
        "brandId": owner.brand_id,
        "description": "",
        "terms": null,
        "category": "product",
        "conversionEvent": "signup",
        "currency": "USD",
        "cookieDays": 30,
        "holdDays": 14,
        "budgetCap": null,
        "acceptsLinkCodes": false,
        "publishedAt": null,
    }));
}

#[tokio::test]
async fn every_field_is_stored_at_its_upper_limit() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let fields = json!({
        "title": "題".repeat(80),
        "description": "説".repeat(2000),
        "terms": "規".repeat(2000),
        "destinationUrl": "http://shop.example/p?sale#reviews",
        "category": "subscription",
        "conversionEvent": "booking",
        "commissionType": "percent",
        "commissionValue": "100",
        "currency": "EUR",
        "cookieDays": 90,
        "holdDays": 60,
        "budgetCap": "999999999999.99",
        "acceptsLinkCodes": true,
    });

    let response = owner.post("/campaigns", fields.clone()).await;

    response.assert_json(fields);
}

#[tokio::test]
async fn typed_input_is_normalized() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    for (field, input, expected) in [
        ("title", "  Summer sale ", json!("Summer sale")),
        ("terms", " \n", Value::Null),
        (
            "destinationUrl",
            " shop.example/p ",
            json!("https://shop.example/p"),
        ),
        ("commissionValue", "１２．５０", json!("12.5")),
        ("currency", "eur", json!("EUR")),
        ("budgetCap", "500", json!("500.00")),
    ] {
        let response = send_campaign(&owner, CampaignBuilder::new().with_field(field, input)).await;

        response.assert_json(json!({ field: expected }));
    }
}

#[tokio::test]
async fn invalid_value_is_refused_with_its_field() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    for (field, value) in [
        ("title", json!(" ab ")),
        ("title", json!("a".repeat(81))),
        ("description", json!("a".repeat(2001))),
        ("terms", json!("a".repeat(2001))),
        ("destinationUrl", Value::Null),
        ("destinationUrl", json!("javascript:alert(1)")),
        ("category", json!("travel")),
        ("commissionValue", json!("0")),
        ("commissionValue", json!("-5")),
        ("commissionValue", json!("100.01")),
        ("commissionValue", json!("12.345")),
        ("currency", json!("KWD")),
        ("cookieDays", json!(0)),
        ("cookieDays", json!(91)),
        ("holdDays", json!(-1)),
        ("holdDays", json!(61)),
        ("budgetCap", json!("0")),
        ("budgetCap", json!("1,234")),
        ("budgetCap", json!("1000000000000")),
    ] {
        let response = send_campaign(&owner, CampaignBuilder::new().with_field(field, value)).await;

        response.assert_field_error(field);
    }
}

#[tokio::test]
async fn fixed_commission_must_be_payable_in_its_currency() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    for (amount, currency) in [("0", "USD"), ("8.001", "USD"), ("500.5", "JPY")] {
        let builder = CampaignBuilder::new()
            .with_fixed(amount)
            .with_currency(currency);

        send_campaign(&owner, builder)
            .await
            .assert_field_error("commissionValue");
    }
}

#[tokio::test]
async fn brand_without_a_plan_cannot_create_a_campaign() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;

    let response = send_campaign(&owner, CampaignBuilder::new()).await;

    response.assert_error(403, "plan_required");
}

#[tokio::test]
async fn brand_in_grace_can_create_a_campaign() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;
    app.run_command(&["plan", "activate", &owner.email, "--days", "1"])
        .await
        .unwrap();
    app.clock.advance_time(TimeDelta::days(2));
    app.run_jobs().await;

    let response = send_campaign(&owner, CampaignBuilder::new()).await;

    response.assert_status(201);
}
