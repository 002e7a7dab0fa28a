mod audit;
mod constraints;
mod marketplace;
mod properties;
mod reservation;

use test_support::{CampaignBuilder, TestApp};

/// Starts an app in which 10.00 USD went from a funding through one conversion to a payout.
async fn start_with_paid_conversion() -> TestApp {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("10"))
        .await;
    referral.link.promoter.set_payout_email().await;
    referral.record_approved_sale().await;
    app.fund_brand(&referral.campaign.owner, "10", "USD").await;
    referral.link.promoter.create_withdrawal().await;
    app.run_jobs().await;
    app
}
