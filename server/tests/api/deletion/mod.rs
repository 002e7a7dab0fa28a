mod account;
mod brand_owner;
mod erasure;
mod preview;
mod promoter;
mod races;

use test_support::{CampaignBuilder, TestApp, TestReferral, TestUser};

/// Returns an app with a referral for a campaign that pays 8.00, whose brand has `funds` in USD.
async fn start_with_funds(funds: &str) -> (TestApp, TestReferral) {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8.00"))
        .await;
    app.fund_brand(&referral.campaign.owner, funds, "USD").await;
    (app, referral)
}

/// Opens a link that the campaign's owner holds as a promoter.
async fn open_own_referral(app: &TestApp, referral: &TestReferral) -> TestReferral {
    let campaign = &referral.campaign;
    let roles = serde_json::json!({ "roles": ["promoter", "brand"] });
    campaign.owner.patch("/me", roles).await.assert_status(200);
    app.open_referral(
        campaign,
        &app.join_campaign(campaign, &campaign.owner).await,
    )
    .await
}

/// Deletes the account, and asserts that the audit then finds nothing.
async fn delete_account(app: &TestApp, user: &TestUser) {
    user.delete("/me").await.assert_status(200);
    app.assert_audit_passes().await;
}
