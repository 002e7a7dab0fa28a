use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral};

const ORDER_REF: &str = "A-1";

async fn record_order(app: &TestApp, builder: CampaignBuilder) -> TestReferral {
    let referral = app.create_referral(builder).await;
    referral
        .send_postback(json!({ "orderRef": ORDER_REF, "saleAmount": "50.00" }))
        .await
        .assert_status(201);
    referral
}

#[tokio::test]
async fn partial_refund_recomputes_percent_commission() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new().with_percent("12")).await;

    let response = referral
        .send_refund(ORDER_REF, json!({ "amount": "20.00" }))
        .await;

    response.assert_json(
        json!({ "status": "pending", "commission": "3.60", "refundedAmount": "20.00" }),
    );
}

#[tokio::test]
async fn partial_refund_lowers_pending_balance() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    referral
        .send_refund(ORDER_REF, json!({ "amount": "20.00" }))
        .await
        .assert_status(200);

    let expected = json!({ "pending": "3.60" });
    referral.link.promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn partial_refund_keeps_fixed_commission() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new().with_fixed("8")).await;

    let response = referral
        .send_refund(ORDER_REF, json!({ "amount": "20.00" }))
        .await;

    response.assert_json(json!({ "status": "pending", "commission": "8.00" }));
}

#[tokio::test]
async fn full_refund_rejects_conversion() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    let response = referral.send_refund(ORDER_REF, json!({})).await;

    response.assert_json(json!({ "status": "rejected", "cancellationCause": "refund" }));
}

#[tokio::test]
async fn partial_refunds_that_sum_to_sale_reject_conversion() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;
    referral
        .send_refund(ORDER_REF, json!({ "amount": 20 }))
        .await
        .assert_status(200);

    let response = referral
        .send_refund(ORDER_REF, json!({ "amount": 30 }))
        .await;

    response.assert_json(json!({ "status": "rejected" }));
}

#[tokio::test]
async fn repeated_refund_changes_nothing() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;
    let refund = json!({ "refundRef": "R-1", "amount": "20.00" });
    referral
        .send_refund(ORDER_REF, refund.clone())
        .await
        .assert_status(200);

    let response = referral.send_refund(ORDER_REF, refund).await;

    response
        .assert_status(200)
        .assert_json(json!({ "duplicate": true, "commission": "3.60" }));
}

#[tokio::test]
async fn refund_after_approval_is_conflict() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new().with_hold_days(0)).await;

    app.process_conversions().await;

    referral
        .send_refund(ORDER_REF, json!({}))
        .await
        .assert_error(409, "conversion_not_pending");
}

#[tokio::test]
async fn refund_above_sale_is_refused() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    let response = referral
        .send_refund(ORDER_REF, json!({ "amount": "50.01" }))
        .await;

    response.assert_error(422, "invalid_refund_amount");
}

#[tokio::test]
async fn misspelled_amount_parameter_is_refused() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    let response = referral
        .send_refund(ORDER_REF, json!({ "refundAmount": "20.00" }))
        .await;

    response.assert_error(422, "invalid_parameter");
}

#[tokio::test]
async fn refund_of_unknown_order_is_refused() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    referral
        .send_refund("B-2", json!({}))
        .await
        .assert_error(422, "order_not_found");
}

#[tokio::test]
async fn refund_with_wrong_secret_is_unauthorized() {
    let app = TestApp::start().await;
    let referral = record_order(&app, CampaignBuilder::new()).await;

    referral
        .send_refund(ORDER_REF, json!({ "secret": "wrong" }))
        .await
        .assert_error(401, "invalid_secret");
}
