use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral, wait_until};
use vouchmint::ledger::{CHUNK_SIZE, LedgerTransaction};

/// Returns a new brand's referral with `sale_count` unposted sales of 6.00 that have no hold.
async fn record_sales(app: &TestApp, sale_count: u64) -> TestReferral {
    let builder = CampaignBuilder::new().with_hold_days(0);
    let referral = app.create_referral(builder).await;
    for _ in 0..sale_count {
        referral.record_sale().await;
    }
    referral
}

/// Holds the brand's lock, as a large funding or withdrawal does.
async fn lock_brand(app: &TestApp, referral: &TestReferral) -> LedgerTransaction {
    LedgerTransaction::begin(&app.state, vec![referral.campaign.owner.brand_id])
        .await
        .unwrap()
}

async fn wait_for_approval(referral: &TestReferral) {
    wait_until(async || referral.list_conversions().await[0]["status"] == "approved").await;
}

#[tokio::test]
async fn locked_brand_does_not_delay_another_brand() {
    let app = TestApp::start().await;
    let _lock = lock_brand(&app, &record_sales(&app, 1).await).await;
    let other_referral = record_sales(&app, 1).await;

    app.start_workers();

    wait_for_approval(&other_referral).await;
}

#[tokio::test]
async fn full_chunk_of_a_locked_brand_does_not_delay_another_brand() {
    let app = TestApp::start().await;
    let _lock = lock_brand(&app, &record_sales(&app, CHUNK_SIZE).await).await;
    let other_referral = record_sales(&app, 1).await;

    app.start_workers();

    wait_for_approval(&other_referral).await;
}

#[tokio::test]
async fn skipped_conversion_is_counted_once_after_the_lock_is_released() {
    let app = TestApp::start().await;
    let referral = record_sales(&app, 1).await;
    let lock = lock_brand(&app, &referral).await;
    app.clock.advance_time(TimeDelta::minutes(1));
    app.start_workers();
    app.start_second_instance().await.start_workers();
    app.wait_for_blocked_queries(2).await;

    lock.commit().await.unwrap();

    wait_for_approval(&referral).await;
    let expected = json!({ "pending": "0.00", "awaitingFunds": "6.00" });
    referral.link.promoter.assert_earnings(expected).await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn brand_whose_lock_is_never_free_is_not_starved() {
    let app = TestApp::start().await;
    let referral = record_sales(&app, 1).await;
    let first_lock = lock_brand(&app, &referral).await;
    app.clock.advance_time(TimeDelta::minutes(1));
    app.start_workers();
    app.wait_for_blocked_query().await;

    let (_second_lock, ()) = tokio::join!(lock_brand(&app, &referral), async {
        app.wait_for_blocked_queries(2).await;
        first_lock.commit().await.unwrap();
    });

    let response = referral.link.promoter.get("/links").await;
    response.assert_json(json!({ "items": [{ "conversions": 1 }] }));
}
