use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestUser, assert_json_includes};

async fn get_unread_count(user: &TestUser) -> Value {
    user.get("/notifications/unread-count").await.json()["unreadCount"].take()
}

#[tokio::test]
async fn burst_of_conversions_is_one_notification() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    referral.record_sale().await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    let notifications = referral
        .link
        .promoter
        .list_notifications("conversion_recorded")
        .await;

    assert_json_includes(
        &notifications,
        &json!([{ "count": 3, "amount": "18.00", "campaignTitle": "Test Campaign" }]),
    );
}

#[tokio::test]
async fn conversion_after_reading_starts_new_notification() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let promoter = &referral.link.promoter;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    promoter
        .post("/notifications/read", json!({}))
        .await
        .assert_status(204);

    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    assert_json_includes(
        &promoter.list_notifications("conversion_recorded").await,
        &json!([{ "count": 1, "readAt": null }, { "count": 1 }]),
    );
}

#[tokio::test]
async fn brand_is_notified_of_conversion() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    let notifications = referral
        .campaign
        .owner
        .list_notifications("conversion_recorded")
        .await;

    assert_json_includes(
        &notifications,
        &json!([{ "campaignId": referral.campaign.id, "linkId": null }]),
    );
}

#[tokio::test]
async fn promoter_is_notified_of_approval() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_approved_sale().await;

    let notifications = referral
        .link
        .promoter
        .list_notifications("conversion_approved")
        .await;

    assert_json_includes(
        &notifications,
        &json!([{ "linkId": referral.link.id, "amount": "6.00" }]),
    );
}

#[tokio::test]
async fn promoter_is_notified_of_rejection() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;
    referral
        .reject_conversion(conversion_id, "Returned")
        .await
        .assert_status(200);

    let notifications = referral
        .link
        .promoter
        .list_notifications("conversion_rejected")
        .await;

    assert_json_includes(&notifications, &json!([{ "amount": "6.00" }]));
}

#[tokio::test]
async fn marking_one_notification_leaves_others_unread() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let promoter = &referral.link.promoter;
    referral.record_approved_sale().await;
    let notifications = promoter.list_notifications("conversion_approved").await;

    promoter
        .post(
            "/notifications/read",
            json!({ "ids": [notifications[0]["id"]] }),
        )
        .await
        .assert_status(204);

    assert_eq!(get_unread_count(promoter).await, 1);
}

#[tokio::test]
async fn other_user_cannot_mark_notification() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let promoter = &referral.link.promoter;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    let notifications = promoter.list_notifications("conversion_recorded").await;

    app.create_promoter()
        .await
        .post(
            "/notifications/read",
            json!({ "ids": [notifications[0]["id"]] }),
        )
        .await
        .assert_status(204);

    assert_eq!(get_unread_count(promoter).await, 1);
}

#[tokio::test]
async fn inbox_excludes_other_users() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral.record_approved_sale().await;

    app.create_promoter()
        .await
        .get("/notifications")
        .await
        .assert_json(json!({ "items": [] }));
}
