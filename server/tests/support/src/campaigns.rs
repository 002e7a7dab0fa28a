use sea_orm::EntityTrait;
use serde_json::{Value, json};
use uuid::Uuid;
use vouchmint::entities::campaign;

use crate::{TestApp, TestBrandOwner, TestResponse};

/// By default: 12% in USD, a cookie window of 30 days, a hold of 14 days, and a new owner.
pub struct CampaignBuilder {
    fields: Value,
    owner: Option<TestBrandOwner>,
}

#[derive(Clone)]
pub struct TestCampaign {
    pub id: Uuid,
    pub secret: String,
    pub owner: TestBrandOwner,
}

impl Default for CampaignBuilder {
    fn default() -> Self {
        let fields = json!({
            "title": "Test Campaign",
            "destinationUrl": "https://shop.example/p",
            "commissionType": "percent",
            "commissionValue": "12",
        });
        Self {
            fields,
            owner: None,
        }
    }
}

impl CampaignBuilder {
    pub fn new() -> Self {
        Self::default()
    }

    /// Sets a field of the request by its name in the API.
    pub fn with_field(mut self, name: &str, value: impl Into<Value>) -> Self {
        self.fields[name] = value.into();
        self
    }

    pub fn with_title(self, title: &str) -> Self {
        self.with_field("title", title)
    }

    pub fn with_percent(self, percent: &str) -> Self {
        self.with_field("commissionType", "percent")
            .with_field("commissionValue", percent)
    }

    pub fn with_fixed(self, amount: &str) -> Self {
        self.with_field("commissionType", "fixed")
            .with_field("commissionValue", amount)
    }

    pub fn with_currency(self, currency: &str) -> Self {
        self.with_field("currency", currency)
    }

    pub fn with_cookie_days(self, day_count: i32) -> Self {
        self.with_field("cookieDays", day_count)
    }

    pub fn with_hold_days(self, day_count: i32) -> Self {
        self.with_field("holdDays", day_count)
    }

    pub fn with_budget_cap(self, amount: &str) -> Self {
        self.with_field("budgetCap", amount)
    }

    pub fn with_link_codes(self) -> Self {
        self.with_field("acceptsLinkCodes", true)
    }

    /// Removes the destination, so that links open the offer page.
    pub fn with_offer_page(self) -> Self {
        self.with_link_codes()
            .with_field("destinationUrl", Value::Null)
    }

    pub fn with_owner(self, owner: &TestBrandOwner) -> Self {
        Self {
            owner: Some(owner.clone()),
            ..self
        }
    }

    /// Returns the body for `POST /campaigns`.
    pub fn build_request(self) -> Value {
        self.fields
    }

    pub async fn create_draft(self, app: &TestApp) -> TestCampaign {
        let owner = match self.owner {
            Some(owner) => owner,
            None => app.create_brand_owner().await,
        };
        let id = owner.post("/campaigns", self.fields).await.get_id();
        let row = campaign::Entity::find_by_id(id)
            .one(&app.state.db)
            .await
            .unwrap()
            .unwrap();
        TestCampaign {
            id,
            secret: row.secret,
            owner,
        }
    }

    pub async fn publish(self, app: &TestApp) -> TestCampaign {
        let campaign = self.create_draft(app).await;
        campaign.change_status("publish").await.assert_status(200);
        campaign
    }
}

impl TestCampaign {
    /// Returns `/campaigns/ID` followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/campaigns/{}{suffix}", self.id)
    }

    /// Sends `changes` as the owner.
    pub async fn update_fields(&self, changes: Value) -> TestResponse {
        self.owner.patch(&self.build_path(""), changes).await
    }

    /// Sends the action `publish`, `pause` or `archive` as the owner.
    pub async fn change_status(&self, action: &str) -> TestResponse {
        self.owner
            .post_empty(&self.build_path(&format!("/{action}")))
            .await
    }
}
