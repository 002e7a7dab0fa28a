mod code_limits;
mod payout_email;
mod profile;
mod sessions;
mod sign_in;
