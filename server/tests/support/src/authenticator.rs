use std::sync::Arc;

use async_trait::async_trait;
use passkey_authenticator::{Authenticator, UiHint, UserCheck, UserValidationMethod};
use passkey_client::{Client, DefaultClientData};
use passkey_crypto::AvailableBackend;
use passkey_types::Passkey;
use passkey_types::ctap2::{Aaguid, Ctap2Error};
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use tokio::sync::Mutex;
use url::Url;

type CredentialStore = Arc<Mutex<Option<Passkey>>>;

/// A device that holds one passkey. It takes and returns WebAuthn's JSON, as the app does.
#[derive(Default)]
pub struct SoftwareAuthenticator {
    store: CredentialStore,
}

impl SoftwareAuthenticator {
    pub async fn create_credential(&self, origin: &Url, options: &Value) -> Value {
        let mut client = Client::new(self.create_authenticator());
        json!(
            client
                .register(origin, parse_options(options), DefaultClientData)
                .await
                .unwrap()
        )
    }

    pub async fn get_assertion(&self, origin: &Url, options: &Value) -> Value {
        let mut client = Client::new(self.create_authenticator());
        json!(
            client
                .authenticate(origin, parse_options(options), DefaultClientData)
                .await
                .unwrap()
        )
    }

    fn create_authenticator(
        &self,
    ) -> Authenticator<CredentialStore, VerifiedUser, AvailableBackend> {
        Authenticator::new(
            Aaguid::new_empty(),
            self.store.clone(),
            VerifiedUser,
            AvailableBackend,
        )
    }
}

fn parse_options<T: DeserializeOwned>(options: &Value) -> T {
    serde_json::from_str(&json!({ "publicKey": options }).to_string()).unwrap()
}

struct VerifiedUser;

#[async_trait]
impl UserValidationMethod for VerifiedUser {
    type PasskeyItem = Passkey;

    async fn check_user<'a>(
        &self,
        _hint: UiHint<'a, Passkey>,
        presence: bool,
        verification: bool,
    ) -> Result<UserCheck, Ctap2Error> {
        Ok(UserCheck {
            presence,
            verification,
        })
    }

    fn is_presence_enabled(&self) -> bool {
        true
    }

    fn is_verification_enabled(&self) -> Option<bool> {
        Some(true)
    }
}
