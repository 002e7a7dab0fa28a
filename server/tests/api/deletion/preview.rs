use serde_json::{Value, json};
use test_support::TestApp;

use super::{open_own_referral, start_with_funds};

const PREVIEW_PATH: &str = "/me/deletion-preview";

fn build_usd_list(amount: &str) -> Value {
    json!([{ "amount": amount, "currency": "USD" }])
}

#[tokio::test]
async fn account_without_money_has_an_empty_preview() {
    let app = TestApp::start().await;
    app.create_requested_withdrawal().await;

    let response = app.create_brand_owner().await.get(PREVIEW_PATH).await;

    response.assert_json(json!({
        "hasWithdrawalInProgress": false,
        "forfeitedCommission": [],
        "owedCommission": [],
        "uncoveredCommission": [],
        "unspentFunds": [],
        "refundReference": null,
    }));
}

#[tokio::test]
async fn preview_reports_a_withdrawal_in_progress() {
    let app = TestApp::start().await;
    let (promoter, _) = app.create_requested_withdrawal().await;

    promoter
        .get(PREVIEW_PATH)
        .await
        .assert_json(json!({ "hasWithdrawalInProgress": true }));
}

#[tokio::test]
async fn promoter_forfeits_pending_unfunded_and_available_commission() {
    let (app, referral) = start_with_funds("8.00").await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    referral.record_approved_sale().await;
    referral.record_approved_sale().await;

    let response = referral.link.promoter.get(PREVIEW_PATH).await;

    response.assert_json(json!({ "forfeitedCommission": build_usd_list("24.00") }));
}

#[tokio::test]
async fn funded_brand_sees_its_unspent_funds_and_their_reference() {
    let (app, referral) = start_with_funds("100.00").await;
    let owner = &referral.campaign.owner;
    referral.record_approved_sale().await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    owner.get(PREVIEW_PATH).await.assert_json(json!({
        "owedCommission": build_usd_list("16.00"),
        "uncoveredCommission": [],
        "unspentFunds": build_usd_list("84.00"),
        "refundReference": owner.brand_id,
    }));
}

#[tokio::test]
async fn funds_cover_only_whole_conversions() {
    let (app, referral) = start_with_funds("10.00").await;
    referral.record_sale().await;
    referral.record_sale().await;
    app.process_conversions().await;

    referral
        .campaign
        .owner
        .get(PREVIEW_PATH)
        .await
        .assert_json(json!({
            "owedCommission": build_usd_list("16.00"),
            "uncoveredCommission": build_usd_list("8.00"),
            "unspentFunds": build_usd_list("2.00"),
        }));
}

#[tokio::test]
async fn owners_own_commission_is_forfeited_and_not_owed() {
    let (app, referral) = start_with_funds("10.00").await;
    open_own_referral(&app, &referral)
        .await
        .record_approved_sale()
        .await;
    referral.record_approved_sale().await;

    referral
        .campaign
        .owner
        .get(PREVIEW_PATH)
        .await
        .assert_json(json!({
            "forfeitedCommission": build_usd_list("8.00"),
            "owedCommission": build_usd_list("8.00"),
            "uncoveredCommission": [],
            "unspentFunds": build_usd_list("2.00"),
        }));
}
