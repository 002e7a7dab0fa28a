use sea_orm::{EntityTrait, TransactionTrait};
use serde_json::json;
use test_support::{
    CampaignBuilder, TestApp, TestReferral, TestResponse, TestUser, assert_json_includes,
};
use vouchmint::conversions::attribution::{Referral, find_attribution};
use vouchmint::conversions::recording::{Sale, record_conversion};
use vouchmint::entities::conversion::ConversionSource;
use vouchmint::entities::link;
use vouchmint::users::service::lock_user;

use super::{delete_account, start_with_funds};

/// Makes both requests wait for the user's row lock, with `first` ahead, and then releases it.
async fn race_requests(
    app: &TestApp,
    user: &TestUser,
    first: impl Future<Output = TestResponse>,
    second: impl Future<Output = TestResponse>,
) -> (TestResponse, TestResponse) {
    let transaction = app.state.db.begin().await.unwrap();
    lock_user(&transaction, user.user_id).await.unwrap();
    let delayed_second = async {
        app.wait_for_blocked_queries(1).await;
        second.await
    };
    let release_lock = async {
        app.wait_for_blocked_queries(2).await;
        transaction.commit().await.unwrap();
    };
    let (first_response, second_response, ()) = tokio::join!(first, delayed_second, release_lock);
    app.assert_audit_passes().await;
    (first_response, second_response)
}

/// Deletes `user` between a postback's read of its click and the insert of its conversion.
async fn delete_during_postback(app: &TestApp, referral: &TestReferral, user: &TestUser) {
    let sale = Sale {
        order_ref: "A-1",
        referral: Referral::ClickId(&referral.click_id),
        amount: None,
        source: ConversionSource::Postback,
    };
    let attribution = find_attribution(&app.state, referral.campaign.id, Some(sale.referral))
        .await
        .unwrap()
        .unwrap();
    delete_account(app, user).await;
    record_conversion(&app.state, &attribution, &sale)
        .await
        .unwrap();
    app.process_conversions().await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn withdrawal_just_ahead_of_deletion_blocks_it() {
    let app = TestApp::start().await;
    let user = app.create_promoter_with_balance("25.00").await;

    let (withdrawal, deletion) = race_requests(
        &app,
        &user,
        user.post_empty("/withdrawals"),
        user.delete("/me"),
    )
    .await;

    withdrawal.assert_status(201);
    deletion.assert_error(409, "withdrawal_in_progress");
}

#[tokio::test]
async fn withdrawal_just_behind_deletion_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_promoter_with_balance("25.00").await;

    let (deletion, withdrawal) = race_requests(
        &app,
        &user,
        user.delete("/me"),
        user.post_empty("/withdrawals"),
    )
    .await;

    deletion.assert_status(200);
    withdrawal.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn link_joined_just_ahead_of_deletion_is_deleted_too() {
    let app = TestApp::start().await;
    let join_path = CampaignBuilder::new()
        .publish(&app)
        .await
        .build_path("/join");
    let user = app.create_promoter().await;

    let (join, deletion) =
        race_requests(&app, &user, user.post_empty(&join_path), user.delete("/me")).await;

    deletion.assert_status(200);
    app.create_client()
        .get(join.json()["url"].as_str().unwrap())
        .await
        .assert_status(404);
}

#[tokio::test]
async fn join_just_behind_deletion_creates_no_link() {
    let app = TestApp::start().await;
    let join_path = CampaignBuilder::new()
        .publish(&app)
        .await
        .build_path("/join");
    let user = app.create_promoter().await;

    let (_, join) =
        race_requests(&app, &user, user.delete("/me"), user.post_empty(&join_path)).await;

    join.assert_error(401, "unauthorized");
    assert_eq!(link::Entity::find().all(&app.state.db).await.unwrap(), []);
}

#[tokio::test]
async fn postback_that_commits_after_deletion_of_the_promoter_is_voided() {
    let (app, referral) = start_with_funds("8.00").await;

    delete_during_postback(&app, &referral, &referral.link.promoter).await;

    let expected = json!([{ "voidReason": "promoter_deleted" }]);
    assert_json_includes(&referral.list_conversions().await, &expected);
}

#[tokio::test]
async fn postback_that_commits_after_deletion_of_the_brand_owner_is_voided() {
    let (app, referral) = start_with_funds("8.00").await;

    delete_during_postback(&app, &referral, &referral.campaign.owner).await;

    let response = referral.link.promoter.get("/conversions").await;
    response.assert_json(json!({ "items": [{ "voidReason": "brand_deleted" }] }));
}
