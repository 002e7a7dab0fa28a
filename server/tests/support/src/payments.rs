use serde_json::{Value, json};
use uuid::Uuid;
use vouchmint::fundings::settlement::complete_funding;
use vouchmint::withdrawals::send_due_payouts;

use crate::{CampaignBuilder, TestApp, TestBrandOwner, TestReferral, TestUser};

impl TestApp {
    /// Creates a funding and confirms it in full, as the provider would. Returns its id.
    pub async fn fund_brand(&self, owner: &TestBrandOwner, amount: &str, currency: &str) -> Uuid {
        let funding_id = owner.create_funding(amount, currency).await;
        complete_funding(&self.state, funding_id, amount.parse().unwrap())
            .await
            .unwrap();
        funding_id
    }

    /// Makes `amount` available to the promoter, through one funded sale for a new brand.
    pub async fn earn_commission(
        &self,
        promoter: &TestUser,
        amount: &str,
        currency: &str,
    ) -> TestReferral {
        let builder = CampaignBuilder::new()
            .with_fixed(amount)
            .with_currency(currency);
        let campaign = builder.publish(self).await;
        self.fund_brand(&campaign.owner, amount, currency).await;
        let link = self.join_campaign(&campaign, promoter).await;
        let referral = self.open_referral(&campaign, &link).await;
        referral.record_approved_sale().await;
        referral
    }

    /// Creates a promoter who has a payout email and `amount` available in USD.
    pub async fn create_promoter_with_balance(&self, amount: &str) -> TestUser {
        let promoter = self.create_promoter().await;
        promoter.set_payout_email().await;
        self.earn_commission(&promoter, amount, "USD").await;
        promoter
    }

    /// Returns a new promoter and the id of their requested withdrawal of 25.00 USD.
    pub async fn create_requested_withdrawal(&self) -> (TestUser, Uuid) {
        let promoter = self.create_promoter_with_balance("25.00").await;
        let withdrawal_id = promoter.create_withdrawal().await;
        (promoter, withdrawal_id)
    }

    /// Runs the payout job once.
    pub async fn send_payouts(&self) {
        send_due_payouts(&self.state).await.unwrap();
    }
}

impl TestBrandOwner {
    /// Asserts that the brand has one balance, with the fields of `expected`.
    pub async fn assert_brand_balance(&self, expected: Value) {
        self.get("/me/brand-balances")
            .await
            .assert_json(json!({ "balances": [expected] }));
    }

    /// Opens a checkout, and returns the funding's id.
    pub async fn create_funding(&self, amount: &str, currency: &str) -> Uuid {
        let funding = json!({ "amount": amount, "currency": currency });
        self.post("/fundings", funding).await.get_id()
    }
}

impl TestUser {
    /// Asserts that the promoter has one balance, with the fields of `expected`.
    pub async fn assert_earnings(&self, expected: Value) {
        self.get("/earnings")
            .await
            .assert_json(json!({ "balances": [expected] }));
    }

    /// Asserts that the promoter has one withdrawal, with the fields of `expected`.
    pub async fn assert_withdrawal(&self, expected: Value) {
        self.get("/withdrawals")
            .await
            .assert_json(json!({ "items": [expected] }));
    }

    /// Makes the account's own address its payout email.
    pub async fn set_payout_email(&self) {
        self.put("/me/payout-email", json!({ "email": self.email }))
            .await
            .assert_status(200);
    }

    /// Withdraws every available balance, and returns the first withdrawal's id.
    pub async fn create_withdrawal(&self) -> Uuid {
        let mut page = self.post_empty("/withdrawals").await.json();
        serde_json::from_value(page["items"][0]["id"].take()).unwrap()
    }
}
