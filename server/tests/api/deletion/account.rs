use chrono::TimeDelta;
use serde_json::json;
use test_support::TestApp;
use test_support::fakes::PayoutMode;

use super::delete_account;

#[tokio::test]
async fn deletion_returns_the_last_profile() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.delete("/me")
        .await
        .assert_json(json!({ "id": user.user_id, "email": user.email }));
}

#[tokio::test]
async fn deletion_revokes_every_session() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;
    let other_session = app.sign_in(&user.email).await;

    delete_account(&app, &user).await;

    for session in [user, other_session] {
        session.get("/me").await.assert_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn deletion_closes_a_stream_on_another_instance() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut stream = app.open_stream_on_second_instance(&user).await;

    delete_account(&app, &user).await;

    assert_eq!(stream.read_topic().await, None);
}

#[tokio::test]
async fn same_address_starts_an_empty_account() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter_with_balance("25.00").await;
    delete_account(&app, &promoter).await;

    let new_user = app.sign_in(&promoter.email).await;

    assert_ne!(new_user.user_id, promoter.user_id);
    new_user
        .get("/earnings")
        .await
        .assert_json(json!({ "balances": [] }));
}

#[tokio::test]
async fn requested_withdrawal_blocks_deletion() {
    let app = TestApp::start().await;
    let (promoter, _) = app.create_requested_withdrawal().await;

    promoter
        .delete("/me")
        .await
        .assert_error(409, "withdrawal_in_progress");

    promoter
        .assert_withdrawal(json!({ "payoutEmail": promoter.email }))
        .await;
}

#[tokio::test]
async fn processing_withdrawal_blocks_deletion_until_it_is_paid() {
    let app = TestApp::start().await;
    app.payments.set_payout_mode(PayoutMode::PayThenTimeOut);
    let (promoter, _) = app.create_requested_withdrawal().await;
    app.send_payouts().await;
    promoter
        .delete("/me")
        .await
        .assert_error(409, "withdrawal_in_progress");

    app.clock.advance_time(TimeDelta::minutes(1));
    app.send_payouts().await;

    delete_account(&app, &promoter).await;
}
