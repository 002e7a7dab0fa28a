//! Request rate limits, counted in the memory of each instance. Redirects and postbacks have none:
//! many visitors can share one address, and a refused postback would cost a commission.

use std::hash::Hash;

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use super::ClientAddress;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub struct RateLimits {
    sign_in_requests: DefaultKeyedRateLimiter<ClientAddress>,
    user_requests: DefaultKeyedRateLimiter<Uuid>,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        Self {
            sign_in_requests: RateLimiter::keyed(Quota::per_minute(
                config.sign_in_requests_per_minute,
            )),
            user_requests: RateLimiter::keyed(Quota::per_minute(config.user_requests_per_minute)),
        }
    }

    pub fn check_sign_in_request(&self, client_address: ClientAddress) -> ApiResult<()> {
        check_rate(&self.sign_in_requests, &client_address)
    }

    pub fn check_user_request(&self, user_id: Uuid) -> ApiResult<()> {
        check_rate(&self.user_requests, &user_id)
    }
}

fn check_rate<K: Clone + Eq + Hash>(
    limiter: &DefaultKeyedRateLimiter<K>,
    key: &K,
) -> ApiResult<()> {
    limiter.check_key(key).map_err(|refusal| {
        ApiError::too_many_requests(
            "rate_limited",
            refusal.wait_time_from(limiter.clock().now()),
        )
    })
}

/// Frees the counters of idle clients.
pub async fn prune_rate_limits(state: &AppState) -> ApiResult<()> {
    state.rate_limits.sign_in_requests.retain_recent();
    state.rate_limits.user_requests.retain_recent();
    Ok(())
}
