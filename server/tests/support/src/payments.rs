use serde_json::json;
use uuid::Uuid;
use vouchmint::{fundings::settlement::complete_funding, withdrawals::send_due_payouts};

use crate::{TestApp, TestBrandOwner, TestUser};

impl TestApp {
    /// Creates a funding and confirms it in full, as the provider would. Returns its id.
    pub async fn fund_brand(&self, owner: &TestBrandOwner, amount: &str, currency: &str) -> Uuid {
        let funding_id = owner.create_funding(amount, currency).await;
        complete_funding(&self.state, funding_id, amount.parse().unwrap())
            .await
            .unwrap();
        funding_id
    }

    /// Runs the payout job once.
    pub async fn send_payouts(&self) {
        send_due_payouts(&self.state).await.unwrap();
    }
}

impl TestBrandOwner {
    /// Opens a checkout, and returns the funding's id.
    pub async fn create_funding(&self, amount: &str, currency: &str) -> Uuid {
        let funding = json!({ "amount": amount, "currency": currency });
        self.post("/fundings", funding).await.get_id()
    }
}

impl TestUser {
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
