use serde_json::json;
use test_support::{TestApp, get_default_variable};
use vouchmint::config::Config;

fn get_config_error(variable: &str, value: &str) -> String {
    let result = Config::from_variables(|name| match name {
        _ if name == variable => Some(value.to_owned()),
        "STORAGE_URL" => Some("file:///storage".to_owned()),
        _ => get_default_variable(name),
    });
    result.err().expect(variable).to_string()
}

#[test]
fn missing_variable_is_named_with_its_expected_form() {
    assert_eq!(
        get_config_error("SECRET_KEY", ""),
        "SECRET_KEY is not set; expected at least 32 characters"
    );
}

#[test]
fn invalid_variable_is_named_without_its_value() {
    for (variable, value) in [
        ("DATABASE_URL", "mysql://user:private@localhost/vouchmint"),
        ("BIND_ADDRESS", "3000"),
        ("PUBLIC_URL", "https://vouchmint.example/api"),
        ("SECRET_KEY", "short"),
        ("SMTP_URL", "localhost:25"),
        ("MAIL_FROM", "Vouchmint"),
        ("STORAGE_URL", "/var/storage"),
        ("MIN_APP_VERSION", "v2"),
        ("TRUSTED_PROXIES", "10.0.0.0/8,nginx"),
        ("ANDROID_CERT_FINGERPRINTS", "AB:CD"),
        ("MAX_STREAMS_PER_USER", "0"),
    ] {
        let message = get_config_error(variable, value);
        assert!(
            message.starts_with(&format!("{variable} is invalid; expected ")),
            "{message}"
        );
        assert!(!message.contains(value), "{message}");
    }
}

#[tokio::test]
async fn config_route_reports_the_app_versions() {
    let app =
        TestApp::start_with(|config, _| config.latest_app_version = "1.10.0".to_owned()).await;

    let response = app.create_client().get("/config").await;

    response.assert_json(json!({ "latestVersion": "1.10.0", "minVersion": "1.0.0" }));
}
