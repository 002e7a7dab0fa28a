//! Argon2id hashes of session secrets and emailed codes.

use argon2::{Algorithm, Argon2, Params, Version};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::secret_key::SecretKey;

const SESSION_MEMORY_COST_KIB: u32 = 64;

/// A secret of 256 random bits cannot be guessed, so its hash has a minimal cost (about 0.1 ms).
pub fn hash_session_secret(session_id: Uuid, secret: &[u8]) -> ApiResult<Vec<u8>> {
    let params = Params::new(SESSION_MEMORY_COST_KIB, 1, 1, None).map_err(ApiError::internal)?;
    compute_hash(&Argon2::from(params), secret, session_id.as_bytes())
}

/// A code has only a million values, so its hash is keyed and has Argon2's default cost. This
/// blocks the thread for tens of milliseconds.
pub fn hash_code(secret_key: &SecretKey, code: &str, salt: &[u8]) -> ApiResult<Vec<u8>> {
    let key = secret_key.sign_message("code_hash", &[]);
    let argon2 =
        Argon2::new_with_secret(&key, Algorithm::Argon2id, Version::V0x13, Params::DEFAULT)
            .map_err(ApiError::internal)?;
    compute_hash(&argon2, code.as_bytes(), salt)
}

fn compute_hash(argon2: &Argon2, secret: &[u8], salt: &[u8]) -> ApiResult<Vec<u8>> {
    let mut hash = vec![0; Params::DEFAULT_OUTPUT_LEN];
    argon2
        .hash_password_into(secret, salt, &mut hash)
        .map_err(ApiError::internal)?;
    Ok(hash)
}
