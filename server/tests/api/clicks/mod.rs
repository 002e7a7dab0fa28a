mod counting;
mod durability;
mod pages;
mod redirects;

use sea_orm::{EntityTrait, PaginatorTrait};
use test_support::{CampaignBuilder, TestApp, TestLink};
use vouchmint::clicks::roll_up_clicks;
use vouchmint::entities::click;

async fn create_default_link(app: &TestApp) -> TestLink {
    app.create_link(&CampaignBuilder::new().publish(app).await)
        .await
}

/// Runs the rollup, and returns the count that the promoter sees.
async fn get_click_count(app: &TestApp, link: &TestLink) -> u64 {
    roll_up_clicks(&app.state).await.unwrap();
    let response = link.promoter.get(&format!("/links/{}", link.id)).await;
    response.json()["clicks"].as_u64().unwrap()
}

async fn count_stored_clicks(app: &TestApp) -> u64 {
    click::Entity::find().count(&app.state.db).await.unwrap()
}
