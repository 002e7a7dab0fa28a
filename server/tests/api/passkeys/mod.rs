mod association;
mod management;
mod registration;
mod sign_in;

use serde_json::{Value, json};
use test_support::{ApiClient, SoftwareAuthenticator, TestApp, TestResponse, TestUser};
use uuid::Uuid;

const ORIGIN: &str = "https://vouchmint.example";
const ANDROID_FINGERPRINT: [u8; 32] = [0x0a; 32];
const REGISTRATION_PATH: &str = "/auth/passkeys/registration";
const ASSERTION_PATH: &str = "/auth/passkeys/assertion";

/// A user with one registered passkey.
struct Fixture {
    app: TestApp,
    user: TestUser,
    authenticator: SoftwareAuthenticator,
    passkey_id: Uuid,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::start_with(|config, _| {
            config.public_url = ORIGIN.parse().unwrap();
            config.android_cert_fingerprints = vec![ANDROID_FINGERPRINT];
        })
        .await;
        let user = app.create_promoter().await;
        let authenticator = SoftwareAuthenticator::default();
        let request = create_registration(&user, &authenticator).await;
        let passkey_id = user.post(REGISTRATION_PATH, request).await.get_id();
        Self {
            app,
            user,
            authenticator,
            passkey_id,
        }
    }

    async fn add_passkey(&self) -> TestResponse {
        let request = create_registration(&self.user, &SoftwareAuthenticator::default()).await;
        self.user.post(REGISTRATION_PATH, request).await
    }

    async fn create_assertion(&self, origin: &str) -> Value {
        let challenge = fetch_challenge(&self.app.create_client(), ASSERTION_PATH).await;
        let credential = self
            .authenticator
            .get_assertion(&origin.parse().unwrap(), &challenge["options"])
            .await;
        json!({ "challengeId": challenge["challengeId"], "credential": credential })
    }

    async fn send_assertion(&self, assertion: Value) -> TestResponse {
        self.app
            .create_client()
            .post(ASSERTION_PATH, assertion)
            .await
    }

    async fn sign_in(&self) -> TestResponse {
        self.send_assertion(self.create_assertion(ORIGIN).await)
            .await
    }

    async fn delete_passkey(&self, client: &ApiClient) -> TestResponse {
        client
            .delete(&format!("/me/passkeys/{}", self.passkey_id))
            .await
    }
}

async fn fetch_challenge(client: &ApiClient, path: &str) -> Value {
    client.post_empty(&format!("{path}/options")).await.json()
}

async fn create_registration(user: &TestUser, authenticator: &SoftwareAuthenticator) -> Value {
    let challenge = fetch_challenge(user, REGISTRATION_PATH).await;
    let credential = authenticator
        .create_credential(&ORIGIN.parse().unwrap(), &challenge["options"])
        .await;
    json!({ "challengeId": challenge["challengeId"], "credential": credential, "name": "Phone" })
}
