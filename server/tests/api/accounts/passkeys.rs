use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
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

#[tokio::test]
async fn passkey_signs_in_without_an_email_address() {
    let fixture = Fixture::create().await;

    let session = fixture.sign_in().await.json();

    let client = fixture.user.with_token(session["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.get_id(), fixture.user.user_id);
}

#[tokio::test]
async fn registration_requires_a_discoverable_credential() {
    let fixture = Fixture::create().await;

    let challenge = fetch_challenge(&fixture.user, REGISTRATION_PATH).await;

    assert_eq!(
        challenge["options"]["authenticatorSelection"]["residentKey"],
        "required"
    );
}

#[tokio::test]
async fn null_extension_results_are_accepted() {
    let fixture = Fixture::create().await;
    let mut assertion = fixture.create_assertion(ORIGIN).await;
    assertion["credential"]["clientExtensionResults"] = Value::Null;

    fixture.send_assertion(assertion).await.assert_status(200);
}

#[tokio::test]
async fn android_origin_must_name_a_configured_certificate() {
    let fixture = Fixture::create().await;

    for (fingerprint, expected_status) in [(ANDROID_FINGERPRINT, 201), ([0x0b; 32], 422)] {
        let mut request =
            create_registration(&fixture.user, &SoftwareAuthenticator::default()).await;
        // Without an attestation, the client data of a registration is unsigned.
        let client_data = &mut request["credential"]["response"]["clientDataJSON"];
        let json = BASE64_URL_SAFE_NO_PAD
            .decode(client_data.as_str().unwrap())
            .unwrap();
        let origin = format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(fingerprint)
        );
        let json = String::from_utf8(json).unwrap().replace(ORIGIN, &origin);
        *client_data = BASE64_URL_SAFE_NO_PAD.encode(json).into();

        fixture
            .user
            .post(REGISTRATION_PATH, request)
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn challenge_works_once() {
    let fixture = Fixture::create().await;
    let assertion = fixture.create_assertion(ORIGIN).await;
    fixture
        .send_assertion(assertion.clone())
        .await
        .assert_status(200);

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn challenge_expires_after_five_minutes() {
    let fixture = Fixture::create().await;
    let assertion = fixture.create_assertion(ORIGIN).await;
    fixture.app.clock.advance(TimeDelta::minutes(5));

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn signature_of_another_challenge_is_refused() {
    let fixture = Fixture::create().await;
    let mut assertion = fixture.create_assertion(ORIGIN).await;
    assertion["challengeId"] = fixture.create_assertion(ORIGIN).await["challengeId"].take();

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_invalid");
}

#[tokio::test]
async fn assertion_from_another_origin_is_refused() {
    let fixture = Fixture::create().await;
    let assertion = fixture
        .create_assertion("https://other.vouchmint.example")
        .await;

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_invalid");
}

#[tokio::test]
async fn registration_challenge_belongs_to_its_user() {
    let fixture = Fixture::create().await;
    let request = create_registration(&fixture.user, &SoftwareAuthenticator::default()).await;
    let other_user = fixture.app.create_user().await;

    let response = other_user.post(REGISTRATION_PATH, request).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn list_shows_the_last_use() {
    let fixture = Fixture::create().await;
    let now = fixture.app.state.clock.now();
    fixture.app.clock.freeze_at(now);
    fixture.sign_in().await.assert_status(200);

    let response = fixture.user.get("/me/passkeys").await;

    response.assert_json(json!({ "items": [{ "name": "Phone", "lastUsedAt": now }] }));
}

#[tokio::test]
async fn list_is_paged_newest_first() {
    let Fixture {
        app: _app,
        user,
        passkey_id,
        ..
    } = Fixture::create().await;
    let request = create_registration(&user, &SoftwareAuthenticator::default()).await;
    user.post(REGISTRATION_PATH, request)
        .await
        .assert_status(201);
    let first_page = user.get("/me/passkeys?limit=1").await.json();
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let second_page = user
        .get(&format!("/me/passkeys?limit=1&cursor={cursor}"))
        .await;

    second_page.assert_json(json!({ "items": [{ "id": passkey_id }], "nextCursor": null }));
}

#[tokio::test]
async fn removed_passkey_cannot_sign_in() {
    let fixture = Fixture::create().await;

    fixture
        .delete_passkey(&fixture.user)
        .await
        .assert_status(204);

    fixture.sign_in().await.assert_error(422, "passkey_unknown");
}

#[tokio::test]
async fn passkey_is_hidden_from_other_users() {
    let fixture = Fixture::create().await;
    let other_user = fixture.app.create_user().await;

    other_user
        .get("/me/passkeys")
        .await
        .assert_json(json!({ "items": [] }));
    fixture
        .delete_passkey(&other_user)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn apple_association_names_the_app() {
    let app_id = "ABCDE12345.com.vouchmint.app";
    let app = TestApp::start_with(|config, _| config.ios_app_id = Some(app_id.to_owned())).await;

    let response = app
        .create_client()
        .get("/.well-known/apple-app-site-association")
        .await;

    response.assert_json(json!({ "webcredentials": { "apps": [app_id] } }));
}

#[tokio::test]
async fn android_association_names_the_signing_certificate() {
    let app = TestApp::start_with(|config, _| {
        config.android_cert_fingerprints = vec![ANDROID_FINGERPRINT]
    })
    .await;

    let response = app
        .create_client()
        .get("/.well-known/assetlinks.json")
        .await;

    let fingerprint = ["0A"; 32].join(":");
    response.assert_json(json!([{ "target": { "sha256_cert_fingerprints": [fingerprint] } }]));
}
