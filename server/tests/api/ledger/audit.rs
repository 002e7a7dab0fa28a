use sea_orm::ConnectionTrait;
use test_support::{CampaignBuilder, TestApp};
use vouchmint::audit::find_mismatches;

use super::start_with_paid_conversion;

async fn assert_corruption_is_reported(sql: &str, expected_check_name: &str) {
    let app = start_with_paid_conversion().await;
    app.state.db.execute_unprepared(sql).await.unwrap();

    let mismatches = find_mismatches(&app.state.db).await.unwrap();

    let is_reported = mismatches
        .iter()
        .any(|mismatch| mismatch.check_name == expected_check_name);
    assert!(is_reported, "got {mismatches:#?}");
}

#[tokio::test]
async fn audit_passes_on_consistent_data() {
    let output = start_with_paid_conversion()
        .await
        .run_command(&["audit"])
        .await
        .unwrap();

    assert!(output.contains("matches"));
}

#[tokio::test]
async fn audit_includes_rows_not_yet_rolled_up() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral.record_sale().await;

    app.assert_audit_passes().await;
}

#[tokio::test]
async fn audit_names_corrupt_balance_with_both_values() {
    let app = start_with_paid_conversion().await;
    app.state
        .db
        .execute_unprepared("UPDATE promoter_balances SET paid = 99")
        .await
        .unwrap();

    let mismatches = find_mismatches(&app.state.db).await.unwrap();

    assert_eq!(mismatches.len(), 1);
    assert!(
        mismatches[0]
            .to_string()
            .ends_with("USD: paid is 99, expected 10.00"),
        "got {}",
        mismatches[0]
    );
}

#[tokio::test]
async fn audit_command_fails_on_mismatch() {
    let app = start_with_paid_conversion().await;
    app.state
        .db
        .execute_unprepared("UPDATE brand_balances SET pending = 1")
        .await
        .unwrap();

    assert!(app.run_command(&["audit"]).await.is_err());
}

#[tokio::test]
async fn audit_reports_missing_balance() {
    assert_corruption_is_reported("DELETE FROM promoter_balances", "promoter_balances").await;
}

#[tokio::test]
async fn audit_reports_corrupt_deposit() {
    assert_corruption_is_reported("UPDATE brand_balances SET deposited = 500", "brand_funds").await;
}

#[tokio::test]
async fn audit_reports_corrupt_click_counter() {
    assert_corruption_is_reported(
        "UPDATE link_click_totals SET click_count = 5",
        "link_click_totals",
    )
    .await;
}

#[tokio::test]
async fn audit_reports_corrupt_daily_clicks_of_promoter() {
    assert_corruption_is_reported(
        "UPDATE promoter_daily_clicks SET click_count = 5",
        "promoter_daily_clicks",
    )
    .await;
}

#[tokio::test]
async fn audit_reports_link_that_differs_from_campaign_status() {
    assert_corruption_is_reported(
        "UPDATE links SET is_campaign_active = false",
        "active_links",
    )
    .await;
}

#[tokio::test]
async fn audit_reports_withdrawal_that_differs_from_its_conversions() {
    assert_corruption_is_reported("UPDATE withdrawals SET amount = 11", "withdrawals").await;
}

#[tokio::test]
async fn audit_reports_commission_that_differs_from_ledger() {
    assert_corruption_is_reported(
        "UPDATE conversions SET commission = 11",
        "conversion_entries",
    )
    .await;
}

#[tokio::test]
async fn audit_reports_funding_that_differs_from_ledger() {
    assert_corruption_is_reported(
        "UPDATE fundings SET received_amount = 11",
        "funding_entries",
    )
    .await;
}
