mod code_limits;
mod passkeys;
mod payout_email;
mod profile;
mod sessions;
mod sign_in;
