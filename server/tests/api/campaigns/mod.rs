mod access;
mod budget;
mod checklist;
mod create;
mod discover;
mod edit;
mod payment_record;
mod repeated_create;
mod search;
mod status;

use serde_json::{Value, json};

/// Returns every editable field, with a value that differs from that of `CampaignBuilder::new`.
fn build_non_default_fields() -> Value {
    json!({
        "title": "Winter sale",
        "description": "Line one\nLine two",
        "terms": "No paid search",
        "destinationUrl": "https://shop.example/winter",
        "category": "app",
        "conversionEvent": "install",
        "commissionType": "fixed",
        "commissionValue": "500",
        "currency": "JPY",
        "cookieDays": 1,
        "holdDays": 0,
        "budgetCap": "100000",
        "acceptsLinkCodes": true,
    })
}
