use futures::future::join_all;
use rust_decimal::dec;
use serde_json::json;
use test_support::TestApp;
use vouchmint::fundings::settlement::{complete_funding, fail_funding};

#[tokio::test]
async fn funding_starts_with_a_checkout_url() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;

    let response = owner
        .post("/fundings", json!({ "amount": "100", "currency": "usd" }))
        .await;

    let path = format!("/dev/checkout/{}", response.get_id());
    response.assert_status(201).assert_json(json!({
        "brandId": owner.brand_id,
        "amount": "100.00",
        "currency": "USD",
        "status": "created",
        "checkoutUrl": app.state.config.build_public_url(&path),
    }));
}

#[tokio::test]
async fn unpayable_amount_is_refused() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    for (amount, currency) in [
        ("0", "USD"),
        ("-5", "USD"),
        ("1.005", "USD"),
        ("100.5", "JPY"),
        ("1,234", "USD"),
        ("1000000000000", "USD"),
    ] {
        let funding = json!({ "amount": amount, "currency": currency });
        owner
            .post("/fundings", funding)
            .await
            .assert_field_error("amount");
    }
}

#[tokio::test]
async fn unreachable_provider_creates_no_funding() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    app.payments.set_unreachable(true);

    let response = owner
        .post("/fundings", json!({ "amount": "100", "currency": "USD" }))
        .await;

    response.assert_error(503, "checkout_unavailable");
    owner
        .get("/fundings")
        .await
        .assert_json(json!({ "items": [] }));
}

#[tokio::test]
async fn simultaneous_confirmations_credit_once() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let funding_id = owner.create_funding("100.00", "USD").await;

    let results =
        join_all((0..20).map(|_| complete_funding(&app.state, funding_id, dec!(100)))).await;

    let error_codes: Vec<_> = results
        .into_iter()
        .filter_map(|result| Some(result.err()?.code()))
        .collect();
    assert_eq!(error_codes, ["funding_already_settled"; 19]);
    owner
        .assert_brand_balance(json!({ "funded": "100.00" }))
        .await;
}

#[tokio::test]
async fn failure_reaches_the_owners_stream() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let mut stream = owner.open_stream().await;
    let funding_id = owner.create_funding("100.00", "USD").await;
    stream.wait_for_topic("funding").await;

    fail_funding(&app.state, funding_id).await.unwrap();

    stream.wait_for_topic("funding").await;
}

#[tokio::test]
async fn history_is_newest_first() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    app.fund_brand(&owner, "10.00", "USD").await;
    owner.create_funding("500", "JPY").await;

    let response = owner.get("/fundings").await;

    response.assert_json(json!({ "items": [
        { "amount": "500", "currency": "JPY", "status": "created" },
        { "amount": "10.00", "currency": "USD", "status": "completed" },
    ] }));
}

#[tokio::test]
async fn another_brand_sees_no_funding_or_balance() {
    let app = TestApp::start().await;
    app.fund_brand(&app.create_brand_owner().await, "10.00", "USD")
        .await;

    let other_owner = app.create_brand_owner().await;

    other_owner
        .get("/fundings")
        .await
        .assert_json(json!({ "items": [] }));
    other_owner
        .get("/me/brand-balances")
        .await
        .assert_json(json!({ "balances": [] }));
}

#[tokio::test]
async fn funding_routes_need_the_brand_role() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;

    let responses = [
        promoter.get("/fundings").await,
        promoter.get("/me/brand-balances").await,
        promoter
            .post("/fundings", json!({ "amount": "10", "currency": "USD" }))
            .await,
    ];

    for response in responses {
        response.assert_error(403, "brand_role_required");
    }
}
