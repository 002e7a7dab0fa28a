use chrono::TimeDelta;
use serde_json::json;
use test_support::TestApp;

use super::{run_jobs_after, start_with_subscriber};

async fn activate_plan(app: &TestApp, email: &str, days: &str) -> anyhow::Result<String> {
    app.run_command(&["plan", "activate", email, "--days", days])
        .await
}

#[tokio::test]
async fn operator_extends_an_active_plan_from_its_renewal_time() {
    let (app, owner) = start_with_subscriber().await;

    let output = activate_plan(&app, &owner.email.to_uppercase(), "10")
        .await
        .unwrap();

    assert_eq!(
        output,
        "The plan of Test Brand is active until 2026-07-11 00:00 UTC.\n"
    );
}

#[tokio::test]
async fn operator_reactivates_an_expired_plan_from_now() {
    let (app, owner) = start_with_subscriber().await;
    run_jobs_after(&app, TimeDelta::days(61)).await;

    activate_plan(&app, &owner.email, "10").await.unwrap();

    let expected_plan = json!({ "planStatus": "active", "planRenewsAt": "2026-08-11T00:00:00Z" });
    owner.get("/me/brand").await.assert_json(expected_plan);
}

#[tokio::test]
async fn operator_is_told_of_an_unknown_email_address() {
    let app = TestApp::start().await;

    let error = activate_plan(&app, "user@example.com", "30")
        .await
        .unwrap_err();

    assert_eq!(
        error.to_string(),
        "no account has the email address user@example.com"
    );
}

#[tokio::test]
async fn operator_is_told_of_an_account_without_a_brand() {
    let app = TestApp::start().await;
    let user = app.sign_in("user@example.com").await;

    let error = activate_plan(&app, &user.email, "30").await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "the account user@example.com has no brand"
    );
}
