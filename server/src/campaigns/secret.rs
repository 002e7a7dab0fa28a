/// Returns a postback secret with 192 random bits. The prefix lets secret scanners recognize it.
pub fn generate_secret() -> String {
    format!("vms_{}", hex::encode(rand::random::<[u8; 24]>()))
}
