use std::collections::HashSet;

use reqwest::Method;
use rust_decimal::dec;
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};
use test_support::{ApiClient, CampaignBuilder, TestApp, TestReferral, assert_json_includes};
use vouchmint::fundings::refunds::{NewRefund, refund_funds};

use super::{create_url, download_rows, download_text, parse_rows, start_with_sale};

async fn download_filtered_rows(client: &ApiClient, request: Value) -> Value {
    parse_rows(&client.get(&create_url(client, request).await).await.text())
}

async fn start_with_sales_in_two_campaigns() -> (TestApp, TestReferral) {
    let (app, referral) = start_with_sale().await;
    let builder = CampaignBuilder::new()
        .with_owner(&referral.campaign.owner)
        .with_title("Second");
    app.create_referral(builder).await.record_sale().await;
    (app, referral)
}

#[tokio::test]
async fn brand_statement_lists_its_conversions() {
    let (app, referral) = start_with_sale().await;

    let rows = download_rows(&app, &referral.campaign.owner, "brand_conversions").await;

    let expected = json!([{
        "Date (UTC)": "2026-06-10 12:30:00",
        "Campaign": "Test Campaign",
        "Promoter": "Test Promoter",
        "Order reference": "ORDER-1",
        "Sale amount": "50.00",
        "Commission": "6.00",
        "Currency": "USD",
        "Status": "Pending",
    }]);
    assert_json_includes(&rows, &expected);
}

#[tokio::test]
async fn brand_statement_has_no_email_address() {
    let (app, referral) = start_with_sale().await;
    referral.link.promoter.set_payout_email().await;

    assert!(
        !download_text(&app, &referral.campaign.owner, "brand_conversions")
            .await
            .contains('@')
    );
}

#[tokio::test]
async fn brand_statement_covers_every_campaign() {
    let (app, referral) = start_with_sales_in_two_campaigns().await;

    let rows = download_rows(&app, &referral.campaign.owner, "brand_conversions").await;

    let expected = json!([{ "Campaign": "Second" }, { "Campaign": "Test Campaign" }]);
    assert_json_includes(&rows, &expected);
}

#[tokio::test]
async fn campaign_id_limits_the_brand_statement() {
    let (_app, referral) = start_with_sales_in_two_campaigns().await;
    let owner = &referral.campaign.owner;
    let request = json!({ "kind": "brand_conversions", "campaignId": referral.campaign.id });

    let rows = download_filtered_rows(owner, request).await;

    assert_json_includes(&rows, &json!([{ "Campaign": "Test Campaign" }]));
}

#[tokio::test]
async fn status_limits_the_promoter_statement() {
    let (_app, referral) = start_with_sale().await;
    let approved_id = referral.record_approved_sale().await;
    let request = json!({ "kind": "promoter_conversions", "status": "approved" });

    let rows = download_filtered_rows(&referral.link.promoter, request).await;

    assert_json_includes(&rows, &json!([{ "ID": approved_id }]));
}

#[tokio::test]
async fn link_id_limits_the_promoter_statement() {
    let (app, referral) = start_with_sale().await;
    let link = &referral.link;
    app.earn_commission(&link.promoter, "8.00", "USD").await;
    let request = json!({ "kind": "promoter_conversions", "linkId": link.id });

    let rows = download_filtered_rows(&link.promoter, request).await;

    assert_json_includes(&rows, &json!([{ "Commission": "6.00" }]));
}

#[tokio::test]
async fn filter_of_another_kind_of_statement_is_refused() {
    let (_app, referral) = start_with_sale().await;

    for (field, value) in [
        ("campaignId", json!(referral.campaign.id)),
        ("linkId", json!(referral.link.id)),
        ("status", json!("paid")),
    ] {
        let request = json!({ "kind": "withdrawals", field: value });

        let response = referral.link.promoter.post("/statements", request).await;

        response.assert_field_error(field);
    }
}

#[tokio::test]
async fn promoter_statement_has_no_order_reference() {
    let (app, referral) = start_with_sale().await;

    let csv = download_text(&app, &referral.link.promoter, "promoter_conversions").await;

    assert!(
        csv.contains("Test Brand") && !csv.contains("ORDER-1"),
        "{csv}"
    );
}

#[tokio::test]
async fn promoter_statement_shows_each_status_newest_first() {
    let (app, referral) = start_with_sale().await;
    let owner = &referral.campaign.owner;
    app.fund_brand(owner, "6.00", "USD").await;
    referral.record_approved_sale().await;
    referral.record_approved_sale().await;
    owner
        .reject_conversion(referral.record_sale().await, "Returned")
        .await
        .assert_status(200);

    let rows = download_rows(&app, &referral.link.promoter, "promoter_conversions").await;

    let expected = json!([
        { "Status": "Rejected", "Reason": "Returned" },
        { "Status": "Awaiting brand funds" },
        { "Status": "Approved" },
        { "Status": "Pending" },
    ]);
    assert_json_includes(&rows, &expected);
}

#[tokio::test]
async fn withdrawal_statement_lists_withdrawals() {
    let app = TestApp::start().await;
    let (promoter, withdrawal_id) = app.create_requested_withdrawal().await;
    app.send_payouts().await;

    let rows = download_rows(&app, &promoter, "withdrawals").await;

    assert_json_includes(
        &rows,
        &json!([{ "ID": withdrawal_id, "Amount": "25.00", "Status": "Paid" }]),
    );
}

#[tokio::test]
async fn funding_statement_has_an_amount_only_for_money_that_moved() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    app.fund_brand(&owner, "100.00", "USD").await;
    let refund = NewRefund {
        brand_id: owner.brand_id,
        amount: dec!(30),
        currency: "USD".parse().unwrap(),
        reference: None,
    };
    refund_funds(&app.state, refund).await.unwrap();
    owner.create_funding("500", "JPY").await;

    let rows = download_rows(&app, &owner, "fundings").await;

    let expected = json!([
        { "Status": "Awaiting payment", "Requested amount": "500", "Amount": "" },
        { "Status": "Refunded", "Amount": "-30.00" },
        { "Status": "Completed", "Amount": "100.00" },
    ]);
    assert_json_includes(&rows, &expected);
}

#[tokio::test]
async fn statement_of_several_pages_has_each_row_once() {
    let (app, referral) = start_with_sale().await;
    let copy_conversion = "
        INSERT INTO conversions
        SELECT copy.* FROM conversions, generate_series(1, 2100) AS number, jsonb_populate_record(
            conversions,
            jsonb_build_object('id', gen_random_uuid(), 'order_ref', number,
                'state', (ARRAY['pending', 'available'])[number % 2 + 1])
        ) AS copy";
    app.state
        .db
        .execute_unprepared(copy_conversion)
        .await
        .unwrap();

    let rows = download_rows(&app, &referral.link.promoter, "promoter_conversions").await;

    let rows = rows.as_array().unwrap();
    let ids: HashSet<_> = rows.iter().map(|row| &row["ID"]).collect();
    assert_eq!((rows.len(), ids.len()), (2101, 2101));
}

#[tokio::test]
async fn database_outage_gets_a_page_instead_of_json() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let url = create_url(&promoter, json!({ "kind": "withdrawals" })).await;
    app.database.refuse_connections().await;

    let response = app.create_client().get(&url).await;

    let html = response.assert_status(503).text();
    assert!(html.contains("Reload the page</a>"), "{html}");
}

#[tokio::test]
async fn failure_after_the_headings_aborts_the_download() {
    let (app, referral) = start_with_sale().await;
    let url = create_url(
        &referral.link.promoter,
        json!({ "kind": "promoter_conversions" }),
    )
    .await;
    app.state
        .db
        .execute_unprepared("ALTER TABLE conversions RENAME TO unreadable")
        .await
        .unwrap();

    let request = app.create_client().build_request(Method::GET, &url);
    let result = async { request.send().await?.text().await }.await;

    assert!(result.is_err(), "{result:?}");
}
