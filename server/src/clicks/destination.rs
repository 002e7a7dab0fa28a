use axum::http::HeaderValue;
use url::{Position, Url, form_urlencoded};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::validation::validate_web_url;

/// A link's destination, split where the click id goes so that a redirect parses no URL.
pub struct Destination {
    url: Url,
    /// The URL up to and including `rclid=`.
    prefix: String,
}

impl Destination {
    pub fn new(url: Url, code: &str) -> Self {
        // The parameters are copied as written: encoding them again could break a signed URL.
        let own_parameters: String = url
            .query()
            .unwrap_or_default()
            .split('&')
            .filter(|parameter| should_keep_parameter(parameter))
            .flat_map(|parameter| [parameter, "&"])
            .collect();
        let prefix = format!(
            "{}?{own_parameters}ref={code}&rclid=",
            &url[..Position::AfterPath]
        );
        Self { url, prefix }
    }

    /// Returns the destination for `product_url`, if it is on this destination's host and port.
    pub fn resolve_product_url(&self, product_url: &str, code: &str) -> Option<Self> {
        let url = validate_web_url("to", product_url).ok()?;
        (url.host() == self.url.host() && url.port() == self.url.port())
            .then(|| Self::new(url, code))
    }

    pub fn build_location(&self, click_id: Uuid) -> ApiResult<HeaderValue> {
        let mut buffer = Uuid::encode_buffer();
        let click_id: &str = click_id.hyphenated().encode_lower(&mut buffer);
        let location = [
            self.prefix.as_str(),
            click_id,
            &self.url[Position::AfterQuery..],
        ]
        .concat();
        HeaderValue::try_from(location).map_err(ApiError::internal)
    }

    pub fn count_heap_bytes(&self) -> usize {
        self.url.as_str().len() + self.prefix.len()
    }
}

fn should_keep_parameter(parameter: &str) -> bool {
    form_urlencoded::parse(parameter.as_bytes()).any(|(name, _)| name != "ref" && name != "rclid")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_destination(url: &str) -> Destination {
        Destination::new(url.parse().unwrap(), "CODE")
    }

    fn build_location(url: &str) -> String {
        let location = create_destination(url).build_location(Uuid::nil()).unwrap();
        location
            .to_str()
            .unwrap()
            .replace(&Uuid::nil().to_string(), "ID")
    }

    #[test]
    fn tracking_parameters_start_a_missing_query() {
        for url in ["https://shop.example", "https://shop.example/?"] {
            assert_eq!(
                build_location(url),
                "https://shop.example/?ref=CODE&rclid=ID"
            );
        }
    }

    #[test]
    fn query_keeps_its_encoding_and_order() {
        assert_eq!(
            build_location("https://shop.example/?b=a%20b+c&a=%2f&b="),
            "https://shop.example/?b=a%20b+c&a=%2f&b=&ref=CODE&rclid=ID"
        );
    }

    #[test]
    fn existing_tracking_parameters_are_replaced() {
        assert_eq!(
            build_location("https://shop.example/?ref=a&pref=b&rclid&%72ef=c&reference=d"),
            "https://shop.example/?pref=b&reference=d&ref=CODE&rclid=ID"
        );
    }

    #[test]
    fn question_mark_in_the_fragment_is_not_a_query() {
        assert_eq!(
            build_location("https://shop.example/#/cart?ref=a"),
            "https://shop.example/?ref=CODE&rclid=ID#/cart?ref=a"
        );
    }

    #[test]
    fn international_url_becomes_an_ascii_header() {
        assert_eq!(
            build_location("https://café.example/é"),
            "https://xn--caf-dma.example/%C3%A9?ref=CODE&rclid=ID"
        );
    }

    #[test]
    fn product_url_outside_the_host_is_refused() {
        let destination = create_destination("https://shop.example/");

        for product_url in [
            "https://other.example/shop.example",
            "https://shop.example.other.example/",
            "https://sub.shop.example/",
            "https://shop.example@other.example/",
            "https://other.example\\@shop.example/",
            "https://shop.example:8443/",
            "//other.example/",
            "javascript://shop.example/%0aalert(1)",
            "https://shop.example/\r\nSet-Cookie: a=b",
            "",
        ] {
            let product = destination.resolve_product_url(product_url, "CODE");
            assert!(product.is_none(), "{product_url}");
        }
    }
}
