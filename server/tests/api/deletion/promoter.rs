use serde_json::json;
use test_support::assert_json_includes;

use super::{delete_account, start_with_funds};

#[tokio::test]
async fn brands_click_conversion_and_paid_totals_do_not_change() {
    let (app, referral) = start_with_funds("100.00").await;
    let (campaign, promoter) = (&referral.campaign, &referral.link.promoter);
    referral.record_approved_sale().await;
    referral.record_approved_sale().await;
    referral.record_sale().await;
    promoter.set_payout_email().await;
    promoter.create_withdrawal().await;
    app.run_jobs().await;

    delete_account(&app, promoter).await;

    let expected = json!({ "clicks": 1, "conversions": 3, "commissionPaid": "16.00" });
    campaign
        .owner
        .get(&campaign.build_path("/stats"))
        .await
        .assert_json(json!({ "totals": expected }));
}

#[tokio::test]
async fn conversions_stay_without_the_promoters_identity() {
    let (app, referral) = start_with_funds("8.00").await;
    referral.record_approved_sale().await;

    delete_account(&app, &referral.link.promoter).await;

    let expected = json!([{ "commission": "8.00", "promoterId": null, "promoterName": null }]);
    assert_json_includes(&referral.list_conversions().await, &expected);
}

#[tokio::test]
async fn unpaid_conversions_in_every_state_are_voided() {
    let (app, referral) = start_with_funds("8.00").await;
    referral.record_approved_sale().await;
    referral.record_approved_sale().await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    referral.record_sale().await;

    delete_account(&app, &referral.link.promoter).await;

    let expected = vec![json!({ "voidReason": "promoter_deleted" }); 4];
    assert_json_includes(&referral.list_conversions().await, &expected.into());
    let expected_balance = json!({ "owed": "0.00", "pending": "0.00", "funded": "8.00" });
    referral
        .campaign
        .owner
        .assert_brand_balance(expected_balance)
        .await;
}

#[tokio::test]
async fn freed_funds_go_to_a_promoter_who_awaits_them() {
    let (app, referral) = start_with_funds("8.00").await;
    referral.record_approved_sale().await;
    let other_link = app.create_link(&referral.campaign).await;
    app.create_approved_conversion(&referral.campaign, &other_link)
        .await;

    delete_account(&app, &referral.link.promoter).await;

    other_link
        .promoter
        .assert_earnings(json!({ "awaitingFunds": "0.00", "available": "8.00" }))
        .await;
}

#[tokio::test]
async fn link_stops_redirecting() {
    let (app, referral) = start_with_funds("8.00").await;

    delete_account(&app, &referral.link.promoter).await;

    app.open_link(&referral.link, "").await.assert_status(404);
}

#[tokio::test]
async fn postback_on_an_earlier_click_is_refused() {
    let (app, referral) = start_with_funds("8.00").await;

    delete_account(&app, &referral.link.promoter).await;

    referral.send_postback(json!({})).await.assert_status(422);
}
