use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use subtle::ConstantTimeEq;

const MIN_LENGTH: usize = 32;

/// `SECRET_KEY`, usable only through HMAC-SHA-256.
#[derive(Clone)]
pub struct SecretKey(Hmac<Sha256>);

impl SecretKey {
    pub fn new(text: &str) -> Option<Self> {
        if text.chars().count() < MIN_LENGTH {
            return None;
        }
        Hmac::new_from_slice(text.as_bytes()).ok().map(Self)
    }

    /// `purpose` separates the key's uses, so that a signature for one is invalid for another.
    pub fn sign_message(&self, purpose: &str, message: &[u8]) -> [u8; 32] {
        let mac = self
            .0
            .clone()
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(message);
        mac.finalize().into_bytes().into()
    }

    pub fn verify_signature(&self, purpose: &str, message: &[u8], signature: &[u8]) -> bool {
        self.sign_message(purpose, message).ct_eq(signature).into()
    }
}
