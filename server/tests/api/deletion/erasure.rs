use image::ImageFormat;
use rust_decimal::dec;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, assert_json_includes};
use vouchmint::fundings::refunds::{NewRefund, refund_funds};
use vouchmint::withdrawals::settlement::fail_payout;

use super::{delete_account, start_with_funds};
use crate::logos::{encode_image, upload_logo};

/// Has characters that are special in a regular expression.
const NAME: &str = "Zoë (山田) Q+";

#[tokio::test]
async fn no_table_holds_a_promoters_name_or_addresses() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let payout_email = "payouts@wallet.example";
    let personal_text = format!("{NAME}, {}, {payout_email}", promoter.email);
    promoter
        .patch("/me", json!({ "displayName": NAME }))
        .await
        .assert_status(200);
    promoter
        .post_empty("/me/payout-email/code")
        .await
        .assert_status(204);
    let request =
        json!({ "email": payout_email, "code": app.mailer.get_last_code(&promoter.email) });
    promoter
        .put("/me/payout-email", request)
        .await
        .assert_status(200);
    let referral = app.earn_commission(&promoter, "25.00", "USD").await;
    let postback = json!({ "orderRef": payout_email });
    let conversion_id = referral.send_postback(postback.clone()).await.get_id();
    referral.send_postback(postback).await.assert_status(200);
    referral
        .reject_conversion(conversion_id, &personal_text)
        .await
        .assert_status(200);
    let withdrawal_id = promoter.create_withdrawal().await;
    app.payments.set_unreachable(true);
    app.send_payouts().await;
    fail_payout(&app.state, withdrawal_id, personal_text)
        .await
        .unwrap();
    promoter.set_payout_email().await;
    assert_eq!(
        app.find_tables_containing(payout_email).await,
        ["conversions", "postback_log_entries", "withdrawals"]
    );

    delete_account(&app, &promoter).await;

    app.assert_not_stored(&[NAME, &promoter.email, payout_email])
        .await;
}

#[tokio::test]
async fn no_table_holds_a_brand_owners_name_or_address() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let personal_text = format!("{NAME}, {}", owner.email.to_uppercase());
    owner
        .patch("/me", json!({ "displayName": NAME }))
        .await
        .assert_status(200);
    owner
        .patch("/me/brand", json!({ "name": format!("{NAME} Bakery") }))
        .await
        .assert_status(200);
    let builder = CampaignBuilder::new()
        .with_owner(&owner)
        .with_title(&personal_text)
        .with_field("description", personal_text.as_str())
        .with_field("terms", personal_text.as_str());
    let referral = app.create_referral(builder).await;
    owner
        .reject_conversion(referral.record_sale().await, &personal_text)
        .await
        .assert_status(200);
    app.fund_brand(&owner, "10.00", "USD").await;
    let refund = NewRefund {
        brand_id: owner.brand_id,
        amount: dec!(1),
        currency: "USD".parse().unwrap(),
        reference: Some(personal_text),
    };
    refund_funds(&app.state, refund).await.unwrap();
    assert_eq!(
        app.find_tables_containing(NAME).await,
        [
            "brands",
            "campaigns",
            "conversions",
            "funding_refunds",
            "users"
        ]
    );

    delete_account(&app, &owner).await;

    app.assert_not_stored(&[NAME, "山田", &owner.email]).await;
}

#[tokio::test]
async fn brand_name_loses_only_the_owners_name() {
    let (app, referral) = start_with_funds("8.00").await;
    let owner = &referral.campaign.owner;
    owner
        .patch("/me/brand", json!({ "name": "Cakes by TEST OWNER" }))
        .await
        .assert_status(200);
    referral.record_sale().await;

    delete_account(&app, owner).await;

    let expected = json!({ "brandName": "Cakes by …", "campaignTitle": "Test Campaign" });
    referral
        .link
        .promoter
        .get("/conversions")
        .await
        .assert_json(json!({ "items": [expected] }));
}

#[tokio::test]
async fn promoters_name_does_not_erase_the_brands_order_references() {
    let (app, referral) = start_with_funds("8.00").await;
    let promoter = &referral.link.promoter;
    referral
        .send_postback(json!({ "orderRef": "ORDER-1" }))
        .await
        .assert_status(201);
    promoter
        .patch("/me", json!({ "displayName": "Order" }))
        .await
        .assert_status(200);

    delete_account(&app, promoter).await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "orderRef": "ORDER-1" }]),
    );
}

#[tokio::test]
async fn records_of_other_users_are_untouched() {
    let (app, referral) = start_with_funds("8.00").await;
    let (other_promoter, _) = app.create_requested_withdrawal().await;
    let other_link = app.join_campaign(&referral.campaign, &other_promoter).await;
    let conversion_id = app.create_conversion(&referral.campaign, &other_link).await;
    referral
        .reject_conversion(conversion_id, &other_promoter.email)
        .await
        .assert_status(200);

    delete_account(&app, &referral.link.promoter).await;

    assert_eq!(
        app.find_tables_containing(&other_promoter.email).await,
        ["conversions", "users", "withdrawals"]
    );
}

#[tokio::test]
async fn logo_file_is_removed() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let brand = upload_logo(&owner, encode_image(8, 8, ImageFormat::Png))
        .await
        .json();

    delete_account(&app, &owner).await;

    let logo_url = brand["logoUrl"].as_str().unwrap();
    app.create_client().get(logo_url).await.assert_status(404);
}
