use std::net::{IpAddr, SocketAddr, ToSocketAddrs};
use std::num::NonZeroU32;
use std::str::FromStr;
use std::time::Duration;

use ipnet::IpNet;
use url::{Position, Url};

pub fn parse_value<T: FromStr>(text: &str) -> Option<T> {
    text.parse().ok()
}

pub fn parse_list<T>(text: &str, parse_item: impl Fn(&str) -> Option<T>) -> Option<Vec<T>> {
    text.split(',')
        .map(str::trim)
        .filter(|item| !item.is_empty())
        .map(parse_item)
        .collect()
}

pub fn parse_url(text: &str, schemes: &[&str]) -> Option<Url> {
    Url::parse(text)
        .ok()
        .filter(|url| schemes.contains(&url.scheme()))
}

pub fn parse_origin(text: &str) -> Option<Url> {
    parse_url(text, &["http", "https"]).filter(|url| &url[Position::BeforePath..] == "/")
}

pub fn parse_socket_address(text: &str) -> Option<SocketAddr> {
    text.to_socket_addrs().ok()?.next()
}

pub fn parse_network(text: &str) -> Option<IpNet> {
    parse_value(text).or_else(|| parse_value::<IpAddr>(text).map(IpNet::from))
}

pub fn parse_seconds(text: &str) -> Option<Duration> {
    parse_value::<NonZeroU32>(text).map(|seconds| Duration::from_secs(seconds.get().into()))
}

pub fn parse_version(text: &str) -> Option<String> {
    text.split('.')
        .all(|part| part.parse::<u32>().is_ok())
        .then(|| text.to_owned())
}

pub fn parse_fingerprint(text: &str) -> Option<[u8; 32]> {
    hex::decode(text.replace(':', "")).ok()?.try_into().ok()
}
