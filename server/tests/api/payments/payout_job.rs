use std::time::Duration;

use chrono::TimeDelta;
use rust_decimal::dec;
use sea_orm::ConnectionTrait;
use serde_json::json;
use test_support::fakes::{FakePaymentsProvider, PayoutMode};
use test_support::{TestApp, TestUser, assert_json_includes, wait_until};
use tokio::task::JoinHandle;
use vouchmint::events::{Topic, flush_events};
use vouchmint::payments::PayoutRequest;
use vouchmint::withdrawals::send_due_payouts;

/// Returns an app in which a promoter has a requested withdrawal of 25.00 USD.
async fn start_with_withdrawal(mode: PayoutMode) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    app.payments.set_payout_mode(mode);
    let (promoter, _) = app.create_requested_withdrawal().await;
    (app, promoter)
}

/// Starts the payout job, and returns once it has called the provider.
async fn start_payout_job(app: &TestApp) -> JoinHandle<()> {
    let job_app = app.clone();
    let job = tokio::spawn(async move { job_app.send_payouts().await });
    wait_until(async || app.payments.get_payout_request_count() == 1).await;
    job
}

async fn assert_paid_once(app: &TestApp, promoter: &TestUser) {
    assert_eq!(app.payments.get_paid_payouts().len(), 1);
    promoter
        .assert_withdrawal(json!({ "status": "paid" }))
        .await;
    promoter
        .assert_earnings(json!({ "available": "0.00", "processing": "0.00", "paid": "25.00" }))
        .await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn provider_receives_the_withdrawal_id_address_and_amount() {
    let app = TestApp::start().await;
    let (promoter, withdrawal_id) = app.create_requested_withdrawal().await;

    app.send_payouts().await;

    let expected = PayoutRequest {
        withdrawal_id,
        email: promoter.email,
        amount: dec!(25),
        currency: "USD".parse().unwrap(),
    };
    assert_eq!(app.payments.get_paid_payouts(), [expected]);
}

#[tokio::test]
async fn completed_payout_marks_the_withdrawal_and_its_conversions_paid() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::Complete).await;

    app.run_jobs().await;

    assert_paid_once(&app, &promoter).await;
    promoter
        .get("/conversions")
        .await
        .assert_json(json!({ "items": [{ "status": "paid" }] }));
}

#[tokio::test]
async fn failed_payout_returns_the_amount() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::Fail).await;

    app.send_payouts().await;

    let reason = FakePaymentsProvider::FAILURE_REASON;
    promoter
        .assert_withdrawal(json!({ "status": "failed", "failureReason": reason }))
        .await;
    promoter
        .assert_earnings(json!({ "available": "25.00", "processing": "0.00" }))
        .await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn promoter_is_notified_of_the_result() {
    for (mode, kind) in [
        (PayoutMode::Complete, "withdrawal_paid"),
        (PayoutMode::Fail, "withdrawal_failed"),
    ] {
        let (app, promoter) = start_with_withdrawal(mode).await;

        app.send_payouts().await;

        let expected = json!([{ "amount": "25.00", "currency": "USD" }]);
        assert_json_includes(&promoter.list_notifications(kind).await, &expected);
    }
}

#[tokio::test]
async fn start_of_processing_reaches_the_promoters_stream() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::PayThenTimeOut).await;
    flush_events(&app.state).await;
    let mut stream = promoter.open_stream().await;
    // Events of the set-up can still be in transit; they all precede this one.
    app.state
        .events
        .publish_event(promoter.user_id, Topic::Funding);
    stream.wait_for_topic("funding").await;

    app.send_payouts().await;

    assert_eq!(stream.read_topic().await.as_deref(), Some("earnings"));
}

#[tokio::test]
async fn unknown_result_keeps_the_amount_processing() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::PayThenTimeOut).await;

    app.send_payouts().await;

    promoter
        .assert_withdrawal(json!({ "status": "processing" }))
        .await;
    promoter
        .assert_earnings(json!({ "available": "0.00", "processing": "25.00" }))
        .await;
}

#[tokio::test]
async fn provider_that_pays_and_then_times_out_has_paid_once() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::PayThenTimeOut).await;
    app.send_payouts().await;

    app.clock.advance_time(TimeDelta::seconds(10));
    app.send_payouts().await;

    assert_paid_once(&app, &promoter).await;
}

#[tokio::test]
async fn provider_that_never_responds_gives_an_unknown_result() {
    let app =
        TestApp::start_with(|config, _| config.dependency_timeout = Duration::from_secs(3)).await;
    app.payments.set_payout_mode(PayoutMode::PayThenHang);
    let (promoter, _) = app.create_requested_withdrawal().await;

    app.send_payouts().await;

    promoter
        .assert_withdrawal(json!({ "status": "processing" }))
        .await;
}

#[tokio::test]
async fn retries_back_off() {
    let (app, _) = start_with_withdrawal(PayoutMode::Complete).await;
    app.payments.set_unreachable(true);
    app.clock.freeze_at(app.state.clock.now());

    let mut request_counts = Vec::new();
    for _ in 0..8 {
        app.send_payouts().await;
        request_counts.push(app.payments.get_payout_request_count());
        app.clock.advance_time(TimeDelta::seconds(10));
    }

    assert_eq!(request_counts, [1, 2, 2, 3, 3, 3, 3, 4]);
}

#[tokio::test]
async fn claimed_withdrawal_is_not_sent_by_another_instance() {
    let (app, _) = start_with_withdrawal(PayoutMode::PayThenHang).await;
    let second_instance = app.start_second_instance().await;
    let _job = start_payout_job(&app).await;

    second_instance.send_payouts().await;

    assert_eq!(app.payments.get_payout_request_count(), 1);
}

#[tokio::test]
async fn no_lock_is_held_during_the_provider_call() {
    let (app, _) = start_with_withdrawal(PayoutMode::PayThenHang).await;
    let _job = start_payout_job(&app).await;

    let result = app
        .state
        .db
        .execute_unprepared("SELECT FROM withdrawals, brands FOR UPDATE NOWAIT")
        .await;

    assert!(result.is_ok(), "{result:?}");
}

#[tokio::test]
async fn payout_interrupted_by_a_crash_completes_after_its_lease() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::PayThenHang).await;
    start_payout_job(&app).await.abort();

    app.clock.advance_time(TimeDelta::seconds(30));
    app.start_second_instance().await.send_payouts().await;

    assert_paid_once(&app, &promoter).await;
}

#[tokio::test]
async fn worker_pays_after_a_database_outage() {
    let (app, promoter) = start_with_withdrawal(PayoutMode::Complete).await;
    app.database.refuse_connections().await;
    app.start_workers();
    assert!(send_due_payouts(&app.state).await.is_err());

    app.database.allow_connections().await;

    wait_until(async || {
        promoter.get("/withdrawals").await.parse_body()["items"][0]["status"] == "paid"
    })
    .await;
    assert_paid_once(&app, &promoter).await;
}
