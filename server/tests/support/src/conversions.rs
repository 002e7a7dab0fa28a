use serde_json::{Value, json};
use uuid::Uuid;
use vouchmint::audit::find_mismatches;
use vouchmint::conversions::jobs::process_conversions;

use crate::{
    ApiClient, CampaignBuilder, TestApp, TestBrandOwner, TestCampaign, TestLink, TestResponse,
    TestUser,
};

/// A click that postbacks can convert.
#[derive(Clone)]
pub struct TestReferral {
    pub campaign: TestCampaign,
    pub link: TestLink,
    pub click_id: String,
    pub client: ApiClient,
}

impl TestApp {
    /// Publishes the campaign, and opens a new promoter's link.
    pub async fn create_referral(&self, builder: CampaignBuilder) -> TestReferral {
        let campaign = builder.publish(self).await;
        self.open_referral(&campaign, &self.create_link(&campaign).await)
            .await
    }

    pub async fn open_referral(&self, campaign: &TestCampaign, link: &TestLink) -> TestReferral {
        TestReferral {
            campaign: campaign.clone(),
            link: link.clone(),
            click_id: self.create_click(link).await,
            client: self.create_client(),
        }
    }

    /// Records a sale of 50.00 through the link, and runs the postback job.
    pub async fn create_conversion(&self, campaign: &TestCampaign, link: &TestLink) -> Uuid {
        let conversion_id = self.open_referral(campaign, link).await.record_sale().await;
        self.process_conversions().await;
        conversion_id
    }

    /// Records a sale of 50.00 through the link, and approves it as the brand.
    pub async fn create_approved_conversion(
        &self,
        campaign: &TestCampaign,
        link: &TestLink,
    ) -> Uuid {
        self.open_referral(campaign, link)
            .await
            .record_approved_sale()
            .await
    }

    /// Runs the postback job once.
    pub async fn process_conversions(&self) {
        process_conversions(&self.state).await.unwrap();
    }

    pub async fn assert_audit_passes(&self) {
        let mismatches = find_mismatches(&self.state.db).await.unwrap();
        assert!(mismatches.is_empty(), "the audit found {mismatches:#?}");
    }
}

impl TestReferral {
    /// Returns the body of a new order of 50.00, with `overrides` applied.
    pub fn build_postback(&self, overrides: Value) -> Value {
        let defaults = json!({
            "secret": self.campaign.secret,
            "orderRef": Uuid::new_v4(),
            "clickId": self.click_id,
            "saleAmount": "50.00",
        });
        merge_objects(defaults, overrides)
    }

    pub fn get_postback_path(&self) -> String {
        format!("/postback/{}", self.campaign.id)
    }

    pub async fn send_postback(&self, overrides: Value) -> TestResponse {
        self.client
            .post(&self.get_postback_path(), self.build_postback(overrides))
            .await
    }

    /// Sends a full refund with a new `refundRef`, with `overrides` applied.
    pub async fn send_refund(&self, order_ref: &str, overrides: Value) -> TestResponse {
        let defaults = json!({
            "secret": self.campaign.secret,
            "orderRef": order_ref,
            "refundRef": Uuid::new_v4(),
        });
        let path = format!("{}/refund", self.get_postback_path());
        self.client
            .post(&path, merge_objects(defaults, overrides))
            .await
    }

    /// Records a new order of 50.00, and returns its conversion's id.
    pub async fn record_sale(&self) -> Uuid {
        self.send_postback(json!({})).await.get_id()
    }

    pub async fn record_approved_sale(&self) -> Uuid {
        let conversion_id = self.record_sale().await;
        self.approve_conversion(conversion_id).await.get_id()
    }

    pub async fn approve_conversion(&self, conversion_id: Uuid) -> TestResponse {
        self.campaign.owner.approve_conversion(conversion_id).await
    }

    pub async fn reject_conversion(&self, conversion_id: Uuid, reason: &str) -> TestResponse {
        let owner = &self.campaign.owner;
        owner.reject_conversion(conversion_id, reason).await
    }

    /// Returns the campaign's conversions as its owner sees them, newest first.
    pub async fn list_conversions(&self) -> Value {
        let path = self.campaign.build_path("/conversions");
        self.campaign.owner.get(&path).await.json()["items"].take()
    }
}

impl TestBrandOwner {
    pub async fn approve_conversion(&self, conversion_id: Uuid) -> TestResponse {
        self.post_empty(&format!("/conversions/{conversion_id}/approve"))
            .await
    }

    pub async fn reject_conversion(&self, conversion_id: Uuid, reason: &str) -> TestResponse {
        self.post(
            &format!("/conversions/{conversion_id}/reject"),
            json!({ "reason": reason }),
        )
        .await
    }
}

impl TestUser {
    /// Returns the user's notifications of one kind, newest first.
    pub async fn list_notifications(&self, kind: &str) -> Value {
        let page = self.get("/notifications").await.json();
        let notifications = page["items"].as_array().unwrap().iter();
        notifications
            .filter(|item| item["kind"] == kind)
            .cloned()
            .collect()
    }
}

fn merge_objects(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}
