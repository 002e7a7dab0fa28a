use serde_json::json;
use test_support::{TestApp, TestResponse, TestUser};

const OTHER_EMAIL: &str = "payouts@example.com";

async fn obtain_payout_code(app: &TestApp, user: &TestUser) -> String {
    user.post_empty("/me/payout-email/code")
        .await
        .assert_status(204);
    app.mailer.get_last_code(&user.email).unwrap()
}

async fn set_payout_email(user: &TestUser, email: &str, code: Option<&str>) -> TestResponse {
    user.put("/me/payout-email", json!({ "email": email, "code": code }))
        .await
}

#[tokio::test]
async fn own_address_needs_no_code() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;

    let response = set_payout_email(&user, &user.email.to_uppercase(), None).await;

    response.assert_json(json!({ "payoutEmail": user.email }));
}

#[tokio::test]
async fn another_address_needs_a_code() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;

    let response = set_payout_email(&user, OTHER_EMAIL, None).await;

    response.assert_error(422, "code_required");
}

#[tokio::test]
async fn code_sent_to_the_account_authorizes_another_address() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;
    let code = obtain_payout_code(&app, &user).await;

    let response = set_payout_email(&user, OTHER_EMAIL, Some(&code)).await;

    response.assert_json(json!({ "payoutEmail": OTHER_EMAIL }));
}

#[tokio::test]
async fn payout_code_works_once() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;
    let code = obtain_payout_code(&app, &user).await;
    set_payout_email(&user, OTHER_EMAIL, Some(&code))
        .await
        .assert_status(200);

    let response = set_payout_email(&user, "third@example.com", Some(&code)).await;

    response.assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_sent_to_the_new_address_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;
    let code = obtain_payout_code(&app, &app.sign_in(OTHER_EMAIL).await).await;

    let response = set_payout_email(&user, OTHER_EMAIL, Some(&code)).await;

    response.assert_error(422, "invalid_code");
}

#[tokio::test]
async fn unused_sign_in_code_also_proves_control_of_the_account() {
    let app = TestApp::start().await;
    let user = app.create_promoter().await;
    let code = app.obtain_code(&user.email).await;

    let response = set_payout_email(&user, OTHER_EMAIL, Some(&code)).await;

    response.assert_status(200);
}
