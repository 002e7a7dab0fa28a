use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn new_promoter_needs_the_whole_minimum() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;

    promoter.get("/earnings").await.assert_json(json!({
        "balances": [],
        "withdrawalBlockReason": "below_minimum",
        "amountNeeded": { "amount": "10.00", "currency": "USD" },
        "nextWithdrawalAt": null,
    }));
}

#[tokio::test]
async fn exactly_the_minimum_allows_a_withdrawal() {
    let app = TestApp::start().await;

    let promoter = app.create_promoter_with_balance("10.00").await;

    promoter
        .get("/earnings")
        .await
        .assert_json(json!({ "withdrawalBlockReason": null, "amountNeeded": null }));
}

#[tokio::test]
async fn currencies_are_not_summed_toward_the_minimum() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("6.00").await;

    app.earn_commission(&promoter, "9.99", "EUR").await;

    promoter.get("/earnings").await.assert_json(json!({
        "withdrawalBlockReason": "below_minimum",
        "amountNeeded": { "amount": "0.01", "currency": "EUR" },
    }));
}

#[tokio::test]
async fn commission_awaiting_funds_does_not_count_toward_the_minimum() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("25.00"))
        .await;

    referral.record_approved_sale().await;

    referral
        .link
        .promoter
        .get("/earnings")
        .await
        .assert_json(json!({
            "balances": [{ "awaitingFunds": "25.00", "available": "0.00" }],
            "withdrawalBlockReason": "below_minimum",
        }));
}

#[tokio::test]
async fn changing_the_profile_currency_relabels_nothing() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("25.00").await;

    promoter
        .patch("/me", json!({ "currency": "JPY" }))
        .await
        .assert_status(200);

    promoter
        .assert_earnings(json!({ "currency": "USD", "available": "25.00" }))
        .await;
}

#[tokio::test]
async fn balances_exclude_other_users() {
    let app = TestApp::start().await;
    app.create_promoter_with_balance("25.00").await;

    let response = app.create_promoter().await.get("/earnings").await;

    response.assert_json(json!({ "balances": [] }));
}
