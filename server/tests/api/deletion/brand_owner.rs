use rust_decimal::dec;
use serde_json::json;
use test_support::{CampaignBuilder, assert_json_includes};
use vouchmint::fundings::refunds::list_unspent_balances;
use vouchmint::fundings::settlement::complete_funding;

use super::{delete_account, open_own_referral, start_with_funds};

#[tokio::test]
async fn campaigns_are_archived() {
    let (app, referral) = start_with_funds("8.00").await;
    let promoter = &referral.link.promoter;

    delete_account(&app, &referral.campaign.owner).await;

    promoter
        .get("/campaigns")
        .await
        .assert_json(json!({ "items": [] }));
    let notifications = promoter.list_notifications("campaign_archived").await;
    assert_json_includes(
        &notifications,
        &json!([{ "campaignId": referral.campaign.id }]),
    );
}

#[tokio::test]
async fn pending_conversions_are_approved_and_stay_withdrawable() {
    let (app, referral) = start_with_funds("20.00").await;
    let promoter = &referral.link.promoter;
    referral.record_sale().await;
    referral.record_sale().await;
    delete_account(&app, &referral.campaign.owner).await;

    promoter.set_payout_email().await;
    promoter.create_withdrawal().await;
    app.send_payouts().await;

    promoter
        .assert_earnings(json!({ "pending": "0.00", "paid": "16.00" }))
        .await;
}

#[tokio::test]
async fn uncovered_commission_is_voided() {
    let (app, referral) = start_with_funds("10.00").await;
    referral.record_approved_sale().await;
    referral.record_sale().await;

    delete_account(&app, &referral.campaign.owner).await;

    let expected = json!({ "pending": "0.00", "awaitingFunds": "0.00", "available": "8.00" });
    referral.link.promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn funds_go_to_the_oldest_pending_sale_of_any_campaign() {
    let (app, referral) = start_with_funds("10.00").await;
    let owner = &referral.campaign.owner;
    let builder = CampaignBuilder::new().with_owner(owner).with_fixed("5.00");
    let other_referral = app.create_referral(builder).await;
    other_referral.record_sale().await;
    referral.record_sale().await;

    delete_account(&app, owner).await;

    let promoter = &other_referral.link.promoter;
    promoter
        .assert_earnings(json!({ "available": "5.00" }))
        .await;
}

#[tokio::test]
async fn promoter_is_notified_of_voided_commission() {
    let (app, referral) = start_with_funds("1.00").await;
    let promoter = &referral.link.promoter;
    referral.record_sale().await;

    delete_account(&app, &referral.campaign.owner).await;

    let notifications = promoter.list_notifications("conversion_voided").await;
    assert_json_includes(&notifications, &json!([{ "amount": "8.00" }]));
}

#[tokio::test]
async fn funds_reserved_for_the_owner_go_to_other_promoters() {
    let (app, referral) = start_with_funds("8.00").await;
    open_own_referral(&app, &referral)
        .await
        .record_approved_sale()
        .await;
    referral.record_sale().await;

    delete_account(&app, &referral.campaign.owner).await;

    referral
        .link
        .promoter
        .assert_earnings(json!({ "available": "8.00" }))
        .await;
}

#[tokio::test]
async fn unspent_funds_stay_on_the_ledger() {
    let (app, referral) = start_with_funds("10.00").await;
    referral.record_sale().await;

    delete_account(&app, &referral.campaign.owner).await;

    let balances = list_unspent_balances(&app.state).await.unwrap();
    assert_eq!(balances[0].unreserved, dec!(2));
}

#[tokio::test]
async fn transfer_that_arrives_after_deletion_is_added_to_the_unspent_funds() {
    let (app, referral) = start_with_funds("10.00").await;
    let funding_id = referral.campaign.owner.create_funding("50.00", "USD").await;
    delete_account(&app, &referral.campaign.owner).await;

    complete_funding(&app.state, funding_id, dec!(50))
        .await
        .unwrap();

    let balances = list_unspent_balances(&app.state).await.unwrap();
    assert_eq!(balances[0].unreserved, dec!(60));
}
