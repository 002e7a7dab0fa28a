use reqwest::Method;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral, TestResponse};

async fn send_raw_body(referral: &TestReferral, body: String) -> TestResponse {
    let request = referral
        .client
        .build_request(Method::POST, &referral.get_postback_path());
    TestResponse::receive(request.body(body)).await
}

#[tokio::test]
async fn form_encoded_body_is_accepted() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let request = referral
        .client
        .build_request(Method::POST, &referral.get_postback_path());
    let form = referral.build_postback(json!({ "orderRef": "注文 {1}" }));

    let response = TestResponse::receive(request.form(&form)).await;

    response.assert_json(json!({ "orderRef": "注文 {1}", "commission": "6.00" }));
}

#[tokio::test]
async fn json_number_is_read_without_float_conversion() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("10"))
        .await;
    // The nearest f64 prints as 10.05, whose commission is 1.01.
    let body = referral
        .build_postback(json!({}))
        .to_string()
        .replace(r#""50.00""#, "10.0499999999999999999");

    let response = send_raw_body(&referral, body).await;

    response.assert_json(json!({ "commission": "1.00" }));
}

#[tokio::test]
async fn surrounding_spaces_are_dropped() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "orderRef": " A-1\n", "saleAmount": " 50 " }))
        .await;

    response.assert_json(json!({ "orderRef": "A-1", "saleAmount": "50.00" }));
}

#[tokio::test]
async fn negative_amount_error_names_parameter_and_value() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "saleAmount": "-5.00" }))
        .await;

    let body = response.assert_error(422, "invalid_parameter").parse_body();
    assert_eq!(
        body["message"],
        r#"saleAmount must be at least 0, got "-5.00""#
    );
}

#[tokio::test]
async fn amount_with_comma_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "saleAmount": "1,234" }))
        .await;

    response.assert_error(422, "invalid_parameter");
}

#[tokio::test]
async fn amount_over_twelve_integer_digits_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "saleAmount": "1000000000000" }))
        .await;

    response.assert_error(422, "invalid_parameter");
}

#[tokio::test]
async fn other_currency_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "saleAmount": 5000, "currency": "JPY" }))
        .await;

    response.assert_error(422, "currency_mismatch");
}

#[tokio::test]
async fn currency_matches_in_any_letter_case() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "currency": "usd" }))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn empty_order_ref_is_missing() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "orderRef": " " }))
        .await
        .assert_error(422, "missing_parameter");
}

#[tokio::test]
async fn order_ref_with_nul_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "orderRef": "A\0B" }))
        .await
        .assert_error(422, "invalid_parameter");
}

#[tokio::test]
async fn other_fields_of_the_order_are_ignored() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let order_fields = json!({ "items": [{ "sku": "MUG" }], "shipping": { "country": "US" } });

    let response = referral.send_postback(order_fields).await;

    response.assert_status(201);
}

#[tokio::test]
async fn parameter_that_is_an_object_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    for name in ["orderRef", "saleAmount", "test"] {
        let response = referral
            .send_postback(json!({ name: { "value": 1 } }))
            .await;

        response.assert_error(422, "invalid_parameter");
    }
}

#[tokio::test]
async fn malformed_json_is_bad_request() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = send_raw_body(&referral, r#"{"orderRef": "#.to_owned()).await;

    response.assert_error(400, "malformed_request");
}
