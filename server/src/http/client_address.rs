use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The address that rate limits count by: an IPv4 address, or the /64 prefix of an IPv6 address,
/// since one subscriber controls that whole prefix.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    /// Reads `X-Forwarded-For` from the right, for as long as a trusted proxy wrote the entry.
    fn from_peer(peer_address: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> Self {
        let forwarded_addresses = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
            .rev()
            .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

        let mut address = peer_address.to_canonical();
        for forwarded_address in forwarded_addresses {
            if !trusted_proxies.iter().any(|proxy| proxy.contains(&address)) {
                break;
            }
            address = forwarded_address.to_canonical();
        }

        match address {
            IpAddr::V4(_) => Self(address),
            IpAddr::V6(address) => Self(Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into()),
        }
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        Ok(Self::from_peer(
            peer.ip(),
            &parts.headers,
            &state.config.trusted_proxies,
        ))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer_address: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        ClientAddress::from_peer(peer_address.parse().unwrap(), &headers, &trusted_proxies)
            .0
            .to_string()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_address("192.0.2.1", "198.51.100.7"), "192.0.2.1");
    }

    #[test]
    fn last_untrusted_entry_is_the_client() {
        assert_eq!(
            resolve_address("10.0.0.1", "203.0.113.9, 198.51.100.7, 10.0.0.2"),
            "198.51.100.7"
        );
    }

    #[test]
    fn ipv6_address_is_reduced_to_its_prefix() {
        assert_eq!(
            resolve_address("2001:db8:1:2:3:4:5:6", ""),
            "2001:db8:1:2::"
        );
    }
}
