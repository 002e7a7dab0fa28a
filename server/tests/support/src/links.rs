use url::Url;
use uuid::Uuid;

use crate::{TestApp, TestCampaign, TestResponse, TestUser};

#[derive(Clone)]
pub struct TestLink {
    pub id: Uuid,
    pub code: String,
    pub promoter: TestUser,
}

impl TestLink {
    /// Returns `/r/CODE` followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/r/{}{suffix}", self.code)
    }
}

impl TestApp {
    pub async fn join_campaign(&self, campaign: &TestCampaign, promoter: &TestUser) -> TestLink {
        let response = promoter.post_empty(&campaign.build_path("/join")).await;
        TestLink {
            id: response.get_id(),
            code: response.json()["code"].as_str().unwrap().to_owned(),
            promoter: promoter.clone(),
        }
    }

    /// Joins the campaign as a new promoter.
    pub async fn create_link(&self, campaign: &TestCampaign) -> TestLink {
        self.join_campaign(campaign, &self.create_promoter().await)
            .await
    }

    /// Opens the link as a visitor. `query` is empty or starts with `?`.
    pub async fn open_link(&self, link: &TestLink, query: &str) -> TestResponse {
        self.create_client().get(&link.build_path(query)).await
    }

    /// Opens the link and returns the click id.
    pub async fn create_click(&self, link: &TestLink) -> String {
        self.open_link(link, "").await.get_click_id()
    }
}

impl TestResponse {
    /// Returns the `rclid` parameter of a redirect.
    #[track_caller]
    pub fn get_click_id(&self) -> String {
        let location: Url = self
            .assert_status(302)
            .get_header("location")
            .parse()
            .unwrap();
        let (_, click_id) = location
            .query_pairs()
            .find(|(name, _)| name == "rclid")
            .unwrap();
        click_id.into_owned()
    }
}
