use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde_json::json;
use test_support::{SoftwareAuthenticator, TestApp};

use super::{
    ANDROID_FINGERPRINT, Fixture, ORIGIN, REGISTRATION_PATH, create_registration, fetch_challenge,
};

const OPTIONS_PATH: &str = "/auth/passkeys/registration/options";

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
async fn registration_challenge_belongs_to_its_user() {
    let fixture = Fixture::create().await;
    let request = create_registration(&fixture.user, &SoftwareAuthenticator::default()).await;
    let other_user = fixture.app.create_user().await;

    let response = other_user.post(REGISTRATION_PATH, request).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn owner_is_mailed_about_a_new_passkey() {
    let fixture = Fixture::create().await;

    let mail = fixture
        .app
        .mailer
        .get_last_mail(&fixture.user.email)
        .unwrap();

    assert_eq!(
        mail.subject,
        "A passkey was added to your Vouchmint account"
    );
    for body in [mail.text, mail.html] {
        assert!(body.contains("remove the passkey"), "{body}");
    }
}

#[tokio::test]
async fn passkey_is_not_stored_when_the_owner_cannot_be_mailed() {
    let fixture = Fixture::create().await;
    fixture.app.mailer.set_unreachable(true);

    let response = fixture.add_passkey().await;

    response.assert_error(503, "mail_unavailable");
    let passkey_ids = fixture.user.collect_field("/me/passkeys", "id").await;
    assert_eq!(passkey_ids, [json!(fixture.passkey_id)]);
}

#[tokio::test]
async fn account_has_at_most_twenty_passkeys() {
    let fixture = Fixture::create().await;
    for _ in 1..20 {
        fixture.add_passkey().await.assert_status(201);
    }

    let response = fixture.user.post_empty(OPTIONS_PATH).await;

    response.assert_error(409, "too_many_passkeys");
}

#[tokio::test]
async fn public_url_with_an_ip_address_has_no_passkeys() {
    let app =
        TestApp::start_with(|config, _| config.public_url = "http://127.0.0.1".parse().unwrap())
            .await;

    let response = app.create_user().await.post_empty(OPTIONS_PATH).await;

    response.assert_error(409, "passkeys_unavailable");
}
