use serde_json::{Value, json};
use test_support::{
    ApiClient, CampaignBuilder, TestApp, TestBrandOwner, TestReferral, TestResponse,
};
use uuid::Uuid;

use super::operations::Operation;

const ORDER_REF: &str = "order-1";

/// A user with both roles, who promotes their own campaign and has a pending conversion in it.
pub struct Fixture {
    pub user: TestBrandOwner,
    referral: TestReferral,
    conversion_id: Uuid,
}

impl Fixture {
    pub async fn create(app: &TestApp) -> Self {
        let campaign = CampaignBuilder::new().with_link_codes().publish(app).await;
        let user = campaign.owner.clone();
        user.patch("/me", json!({ "roles": ["promoter", "brand"] }))
            .await
            .assert_status(200);
        let link = app.join_campaign(&campaign, &user).await;
        let referral = app.open_referral(&campaign, &link).await;
        let conversion_id = referral
            .send_postback(json!({ "orderRef": ORDER_REF }))
            .await
            .get_id();
        Self {
            user,
            referral,
            conversion_id,
        }
    }

    pub async fn send_valid_request(
        &self,
        client: &ApiClient,
        operation: &Operation,
    ) -> TestResponse {
        client
            .send_json(
                operation.method.clone(),
                &self.build_path(operation),
                self.build_body(operation),
            )
            .await
    }

    /// Returns the operation's path with the id of this user's resource.
    pub fn build_path(&self, operation: &Operation) -> String {
        let id = match operation.path.split('/').nth(1).unwrap() {
            "brands" => self.user.brand_id,
            "campaigns" | "postback" => self.referral.campaign.id,
            "conversions" => self.conversion_id,
            "links" => self.referral.link.id,
            "r" => return operation.build_path(&self.referral.link.code),
            _ => Uuid::nil(),
        };
        operation.build_path(&id.to_string())
    }

    /// Returns a body that passes validation, or `Value::Null` if the operation takes no JSON.
    pub fn build_body(&self, operation: &Operation) -> Value {
        let unique_id = Uuid::new_v4();
        let is_refund = operation.path.ends_with("/refund");
        let is_postback = operation.path.starts_with("/postback");
        let valid_values = json!({
            "amount": "1.00",
            "category": "local",
            "challengeId": unique_id,
            "clickId": self.referral.click_id,
            "code": "000000",
            "commissionType": "percent",
            "commissionValue": "10",
            "credential": {
                "id": "AA",
                "rawId": "AA",
                "type": "public-key",
                "response": {
                    "attestationObject": "AA",
                    "authenticatorData": "AA",
                    "clientDataJSON": "AA",
                    "signature": "AA",
                },
            },
            "currency": "USD",
            "destinationUrl": "https://shop.example",
            "email": format!("{unique_id}@example.com"),
            "kind": "brand_conversions",
            "linkCode": (!is_postback).then_some(&self.referral.link.code),
            "name": "Name",
            "orderRef": if is_refund { ORDER_REF.to_owned() } else { unique_id.to_string() },
            "reason": "Returned",
            "receipt": format!("sandbox:monthly:{unique_id}"),
            "refundRef": unique_id,
            "requestId": unique_id,
            "revokePrevious": false,
            "saleAmount": "50.00",
            "secret": self.referral.campaign.secret,
            "title": "Title",
        });

        let mut body = Value::Null;
        for field in &operation.body_fields {
            body[field] = valid_values[field].clone();
        }
        if let Some(fields) = body.as_object_mut() {
            fields.retain(|_, value| !value.is_null());
        }
        body
    }
}
