//! The object store that holds uploaded files.

use object_store::ObjectStore;
use object_store::prefix::PrefixStore;
use url::Url;

/// For S3, the credentials, region and endpoint come from the standard `AWS_*` variables.
pub fn open_storage(storage_url: &Url) -> object_store::Result<Box<dyn ObjectStore>> {
    install_tls_provider();
    let options = std::env::vars()
        .filter(|(name, _)| name.starts_with("AWS_"))
        .map(|(name, value)| (name.to_ascii_lowercase(), value));
    let (store, prefix) = object_store::parse_url_opts(storage_url, options)?;
    Ok(Box::new(PrefixStore::new(store, prefix)))
}

/// Sets the process-wide TLS provider, without which reqwest, the S3 client, panics.
pub fn install_tls_provider() {
    #[expect(
        deprecated,
        reason = "sqlx and lettre use ring too; aws-lc-rs would add a long C build"
    )]
    let provider = rustls::crypto::ring::default_provider();
    // An error means that the provider is already set.
    let _ = provider.install_default();
}
