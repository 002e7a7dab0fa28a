use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use url::Url;
use webauthn_rs::prelude::{Webauthn, WebauthnBuilder};

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// WebAuthn binds passkeys to a domain, so a `PUBLIC_URL` with an IP address cannot have them.
pub fn create_webauthn(config: &Config) -> ApiResult<Webauthn> {
    let domain = config
        .public_url
        .domain()
        .ok_or_else(|| ApiError::conflict("passkeys_unavailable"))?;
    let mut builder = WebauthnBuilder::new(domain, &config.public_url)
        .map_err(ApiError::internal)?
        .rp_name("Vouchmint")
        // A browser on the same machine loads the app from another port.
        .allow_any_port(domain == "localhost");
    // An Android app reports the hash of its signing certificate as its origin.
    for fingerprint in &config.android_cert_fingerprints {
        let origin = format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(fingerprint)
        );
        builder = builder.append_allowed_origin(&Url::parse(&origin).map_err(ApiError::internal)?);
    }
    builder.build().map_err(ApiError::internal)
}
