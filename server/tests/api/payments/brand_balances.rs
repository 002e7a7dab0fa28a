use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn shortfall_is_what_the_funds_lack_of_everything_owed() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8.00"))
        .await;
    let owner = &referral.campaign.owner;
    app.fund_brand(owner, "10.00", "USD").await;

    referral.record_approved_sale().await;
    referral.record_approved_sale().await;
    referral.record_sale().await;
    app.process_conversions().await;

    let expected =
        json!({ "owed": "16.00", "funded": "10.00", "shortfall": "6.00", "pending": "8.00" });
    owner.assert_brand_balance(expected).await;
}

#[tokio::test]
async fn completed_payout_lowers_owed_and_funded() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let owner = app
        .earn_commission(&promoter, "25.00", "USD")
        .await
        .campaign
        .owner;
    app.fund_brand(&owner, "5.00", "USD").await;
    promoter.set_payout_email().await;
    promoter.create_withdrawal().await;

    app.send_payouts().await;

    owner
        .assert_brand_balance(json!({ "owed": "0.00", "funded": "5.00", "shortfall": "0.00" }))
        .await;
}

#[tokio::test]
async fn each_currency_has_its_own_balance() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    app.fund_brand(&owner, "10", "USD").await;
    app.fund_brand(&owner, "500", "JPY").await;

    let response = owner.get("/me/brand-balances").await;
    response.assert_json(json!({ "balances": [
        { "currency": "JPY", "funded": "500", "owed": "0" },
        { "currency": "USD", "funded": "10.00", "owed": "0.00" },
    ] }));
}
