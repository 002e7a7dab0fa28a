/// The value that the tests and the dev entry point give a variable that is not set.
pub fn get_default_variable(name: &str) -> Option<String> {
    let value = match name {
        "DATABASE_URL" => "postgres://postgres@127.0.0.1:5432/vouchmint_dev",
        "BIND_ADDRESS" => "127.0.0.1:3000",
        "PUBLIC_URL" => "http://localhost:3000",
        "SECRET_KEY" => "development-key-that-protects-nothing",
        "SMTP_URL" => "smtp://127.0.0.1:2525",
        "MAIL_FROM" => "Vouchmint <no-reply@vouchmint.example>",
        "SUPPORT_EMAIL" => "support@vouchmint.example",
        "BANK_TRANSFER_INSTRUCTIONS" => "Example Bank\nIBAN XX00 0000 0000 0000",
        _ => return None,
    };
    Some(value.to_owned())
}
