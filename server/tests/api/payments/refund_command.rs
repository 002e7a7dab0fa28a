use serde_json::json;
use test_support::{TestApp, TestBrandOwner};
use uuid::Uuid;

use super::{CommandResult, run_binary};

/// Returns an app in which one brand has 100.00 USD, of which 25.00 is reserved.
async fn start_with_funded_brand() -> (TestApp, TestBrandOwner) {
    let app = TestApp::start().await;
    let referral = app
        .earn_commission(&app.create_promoter().await, "25.00", "USD")
        .await;
    app.fund_brand(&referral.campaign.owner, "75.00", "USD")
        .await;
    (app, referral.campaign.owner)
}

async fn run_refund(app: &TestApp, brand_id: Uuid, options: &str) -> CommandResult {
    run_binary(
        app,
        &format!("funding refund {brand_id} --currency USD {options}"),
    )
    .await
}

#[tokio::test]
async fn refund_lowers_the_funded_balance() {
    let (app, owner) = start_with_funded_brand().await;

    run_refund(&app, owner.brand_id, "--amount 75")
        .await
        .assert_success();

    owner
        .assert_brand_balance(json!({ "funded": "25.00" }))
        .await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn reserved_funds_cannot_be_refunded() {
    let (app, owner) = start_with_funded_brand().await;

    let result = run_refund(&app, owner.brand_id, "--amount 75.01").await;

    result.assert_failure("at most the brand's unreserved 75.00 USD, got 75.01");
}

#[tokio::test]
async fn repeated_refund_is_refused_however_its_amount_is_written() {
    let (app, owner) = start_with_funded_brand().await;
    run_refund(&app, owner.brand_id, "--amount 10")
        .await
        .assert_success();

    run_refund(&app, owner.brand_id, "--amount 10.00")
        .await
        .assert_failure("was already recorded");

    owner
        .assert_brand_balance(json!({ "funded": "90.00" }))
        .await;
}

#[tokio::test]
async fn reference_allows_a_second_refund_of_the_same_amount() {
    let (app, owner) = start_with_funded_brand().await;
    run_refund(&app, owner.brand_id, "--amount 10")
        .await
        .assert_success();

    run_refund(&app, owner.brand_id, "--amount 10 --reference TX-2")
        .await
        .assert_success();

    owner
        .assert_brand_balance(json!({ "funded": "80.00" }))
        .await;
}

#[tokio::test]
async fn unknown_brand_is_refused() {
    let app = TestApp::start().await;

    run_refund(&app, Uuid::now_v7(), "--amount 10")
        .await
        .assert_failure("no brand has the id");
}

#[tokio::test]
async fn funds_of_a_deleted_brand_are_listed_until_refunded() {
    let (app, owner) = start_with_funded_brand().await;
    let expected_row = format!("{}  75.00 USD", owner.brand_id);
    owner.delete("/me").await.assert_status(200);

    let output_before = run_binary(&app, "funding unspent").await.assert_success();
    run_refund(&app, owner.brand_id, "--amount 75")
        .await
        .assert_success();
    let output_after = run_binary(&app, "funding unspent").await.assert_success();

    assert_eq!(output_before.lines().nth(1), Some(expected_row.as_str()));
    assert_eq!(output_after.lines().nth(1), None);
}
