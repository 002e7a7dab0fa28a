use std::ops::Deref;

use serde_json::json;
use uuid::Uuid;
use vouchmint::auth::sessions::create_session;
use vouchmint::users::service::find_or_create_user;

use crate::{ApiClient, TestApp, TestResponse};

/// A signed-in user. Dereferences to a client that sends the session token.
#[derive(Clone)]
pub struct TestUser {
    pub user_id: Uuid,
    pub email: String,
    pub token: String,
    client: ApiClient,
}

#[derive(Clone)]
pub struct TestBrandOwner {
    pub brand_id: Uuid,
    user: TestUser,
}

impl TestApp {
    /// Creates a session, and the account if it is new, without the cost and limits of a code.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        let user = find_or_create_user(&self.state, email).await.unwrap();
        let session = create_session(&self.state, user).await.unwrap();
        TestUser {
            user_id: session.user.id,
            email: session.user.email,
            client: self.create_client().with_token(&session.token),
            token: session.token,
        }
    }

    /// Requests a sign-in code and reads it from the mail.
    pub async fn obtain_code(&self, email: &str) -> String {
        self.create_client()
            .request_code(email)
            .await
            .assert_status(204);
        self.mailer.get_last_code(email).unwrap()
    }

    /// Creates an account that has no role or profile yet.
    pub async fn create_user(&self) -> TestUser {
        self.sign_in(&format!("{}@example.com", Uuid::new_v4().simple()))
            .await
    }

    /// Creates a promoter whose currency is USD, with no payout email.
    pub async fn create_promoter(&self) -> TestUser {
        self.create_user_with_profile("Test Promoter", "promoter")
            .await
    }

    /// Creates the owner of a brand whose plan is active for ten years.
    pub async fn create_brand_owner(&self) -> TestBrandOwner {
        let owner = self.create_brand_owner_without_plan().await;
        self.run_command(&["plan", "activate", &owner.email, "--days", "3650"])
            .await
            .unwrap();
        owner
    }

    pub async fn create_brand_owner_without_plan(&self) -> TestBrandOwner {
        let user = self.create_user_with_profile("Test Owner", "brand").await;
        let brand = json!({
            "name": "Test Brand",
            "website": "https://shop.example",
            "category": "product",
        });
        let brand_id = user.post("/brands", brand).await.get_id();
        TestBrandOwner { brand_id, user }
    }

    async fn create_user_with_profile(&self, display_name: &str, role: &str) -> TestUser {
        let user = self.create_user().await;
        let profile = json!({
            "displayName": display_name,
            "country": "US",
            "currency": "USD",
            "roles": [role],
        });
        user.patch("/me", profile).await.assert_status(200);
        user
    }
}

impl ApiClient {
    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.post("/auth/code/request", json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.post("/auth/code/verify", json!({ "email": email, "code": code }))
            .await
    }
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Deref for TestBrandOwner {
    type Target = TestUser;

    fn deref(&self) -> &TestUser {
        &self.user
    }
}
