use std::num::NonZeroU32;

use futures::future::join_all;
use serde_json::json;
use test_support::fakes::PayoutMode;
use test_support::{TestApp, TestUser};
use vouchmint::withdrawals::settlement::fail_payout;

use super::start_with_manual_provider;

/// Returns a promoter who has just withdrawn, and has 25.00 available again.
async fn create_promoter_who_withdrew(app: &TestApp) -> TestUser {
    let (promoter, _) = app.create_requested_withdrawal().await;
    app.earn_commission(&promoter, "25.00", "USD").await;
    promoter
}

#[tokio::test]
async fn withdrawal_takes_the_available_commission_of_every_brand() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("6.00").await;
    app.earn_commission(&promoter, "7.50", "USD").await;

    let response = promoter.post_empty("/withdrawals").await;

    response.assert_status(201).assert_json(json!({ "items": [{
        "amount": "13.50",
        "currency": "USD",
        "status": "requested",
        "payoutEmail": promoter.email,
    }] }));
    promoter
        .assert_earnings(json!({ "available": "0.00", "processing": "13.50" }))
        .await;
}

#[tokio::test]
async fn withdrawal_leaves_out_pending_and_unfunded_commission() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("1.00").await;
    let referral = app.earn_commission(&promoter, "12.00", "USD").await;
    referral.record_approved_sale().await;
    referral.record_sale().await;
    app.process_conversions().await;

    promoter.create_withdrawal().await;

    let expected = json!({ "pending": "12.00", "awaitingFunds": "12.00", "processing": "13.00" });
    promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn minimum_in_one_currency_withdraws_every_currency() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("3.00").await;
    app.earn_commission(&promoter, "500", "JPY").await;

    let response = promoter.post_empty("/withdrawals").await;

    response.assert_json(json!({ "items": [
        { "amount": "500", "currency": "JPY" },
        { "amount": "3.00", "currency": "USD" },
    ] }));
}

#[tokio::test]
async fn balance_below_the_minimum_is_refused() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("9.99").await;

    promoter
        .post_empty("/withdrawals")
        .await
        .assert_error(409, "below_minimum");
}

#[tokio::test]
async fn payout_email_is_required() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    app.earn_commission(&promoter, "25.00", "USD").await;

    promoter
        .post_empty("/withdrawals")
        .await
        .assert_error(409, "payout_email_missing");
}

#[tokio::test]
async fn payout_goes_to_the_address_at_the_time_of_the_request() {
    let app = TestApp::start().await;
    let (promoter, _) = app.create_requested_withdrawal().await;
    let code = app.obtain_code(&promoter.email).await;
    let change = json!({ "email": "other@example.com", "code": code });
    promoter
        .put("/me/payout-email", change)
        .await
        .assert_status(200);

    app.send_payouts().await;

    assert_eq!(app.payments.get_paid_payouts()[0].email, promoter.email);
}

#[tokio::test]
async fn acceptance_9_second_withdrawal_in_a_week_is_blocked_with_its_reason() {
    let app = TestApp::start().await;

    let promoter = create_promoter_who_withdrew(&app).await;

    promoter.get("/earnings").await.assert_json(json!({
        "balances": [{ "available": "25.00" }],
        "withdrawalBlockReason": "already_withdrawn_this_week",
        "nextWithdrawalAt": "2026-06-15T00:00:00Z",
    }));
    promoter
        .post_empty("/withdrawals")
        .await
        .assert_error(409, "already_withdrawn_this_week");
}

#[tokio::test]
async fn week_ends_on_sunday_in_utc_across_the_new_year() {
    let app = TestApp::start().await;
    app.clock.run_from("2026-12-31T12:00:00Z".parse().unwrap());
    let promoter = create_promoter_who_withdrew(&app).await;

    for (time, expected_status) in [("2027-01-03T23:59:59Z", 409), ("2027-01-04T00:00:00Z", 201)] {
        app.clock.freeze_at(time.parse().unwrap());
        promoter
            .post_empty("/withdrawals")
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn week_reopens_when_all_of_its_withdrawals_failed() {
    let app = TestApp::start().await;
    let (promoter, _) = app.create_requested_withdrawal().await;
    app.payments.set_payout_mode(PayoutMode::Fail);
    app.send_payouts().await;

    promoter.create_withdrawal().await;

    let response = promoter.get("/withdrawals").await;
    response.assert_json(json!({ "items": [
        { "amount": "25.00", "status": "requested" },
        { "amount": "25.00", "status": "failed" },
    ] }));
}

#[tokio::test]
async fn week_stays_closed_when_only_one_of_its_withdrawals_failed() {
    let app = start_with_manual_provider().await;
    let promoter = app.create_promoter_with_balance("25.00").await;
    app.earn_commission(&promoter, "25.00", "EUR").await;
    let withdrawal_id = promoter.create_withdrawal().await;
    app.send_payouts().await;

    fail_payout(&app.state, withdrawal_id, "Declined".to_owned())
        .await
        .unwrap();

    promoter
        .post_empty("/withdrawals")
        .await
        .assert_error(409, "already_withdrawn_this_week");
}

#[tokio::test]
async fn twenty_simultaneous_requests_over_two_instances_make_one_withdrawal() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("25.00").await;
    let clients =
        [&app, &app.start_second_instance().await].map(|instance| promoter.with_instance(instance));

    let requests = clients
        .iter()
        .cycle()
        .take(20)
        .map(|client| client.post_empty("/withdrawals"));
    let mut responses = join_all(requests).await;

    responses.sort_by_key(|response| response.status);
    responses[0].assert_status(201);
    for response in &responses[1..] {
        response.assert_error(409, "already_withdrawn_this_week");
    }
    promoter
        .assert_withdrawal(json!({ "amount": "25.00" }))
        .await;
    app.assert_audit_passes().await;
}

/// Code that took a second connection while holding one could deadlock a full pool.
#[tokio::test]
async fn withdrawal_and_payout_need_only_one_connection() {
    let app = TestApp::start_with(|config, _| config.database_pool_size = NonZeroU32::MIN).await;
    let (promoter, _) = app.create_requested_withdrawal().await;

    app.send_payouts().await;

    promoter
        .assert_withdrawal(json!({ "status": "paid" }))
        .await;
}

#[tokio::test]
async fn history_excludes_other_users() {
    let app = TestApp::start().await;
    app.create_requested_withdrawal().await;

    let response = app.create_promoter().await.get("/withdrawals").await;

    response.assert_json(json!({ "items": [] }));
}

#[tokio::test]
async fn withdrawal_leaves_the_commission_of_another_promoter_of_the_brand() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let campaign = app
        .earn_commission(&promoter, "25.00", "USD")
        .await
        .campaign;
    let other_link = app.create_link(&campaign).await;
    app.fund_brand(&campaign.owner, "25.00", "USD").await;
    app.create_approved_conversion(&campaign, &other_link).await;
    promoter.set_payout_email().await;

    promoter.create_withdrawal().await;

    other_link
        .promoter
        .assert_earnings(json!({ "available": "25.00" }))
        .await;
}
