use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp};

async fn list_titles(app: &TestApp, parameters: &str) -> Vec<Value> {
    let promoter = app.create_promoter().await;
    promoter
        .collect_field(&format!("/campaigns?{parameters}"), "title")
        .await
}

/// Publishes a campaign titled "AMOUNT CURRENCY" whose one click led to `sale_count` approved sales.
async fn publish_with_sales(app: &TestApp, amount: &str, currency: &str, sale_count: usize) {
    let builder = CampaignBuilder::new()
        .with_title(&format!("{amount} {currency}"))
        .with_fixed(amount)
        .with_currency(currency)
        .with_hold_days(0);
    let referral = app.create_referral(builder).await;
    for _ in 0..sale_count {
        referral.record_sale().await;
    }
    app.run_jobs().await;
}

#[tokio::test]
async fn acceptance_1_discover_starts_empty() {
    let app = TestApp::start().await;

    let response = app.create_promoter().await.get("/campaigns").await;

    assert_eq!(response.json(), json!({ "items": [], "nextCursor": null }));
}

#[tokio::test]
async fn acceptance_3_promoter_sees_a_published_campaign() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().with_fixed("8").publish(&app).await;

    let response = app.create_promoter().await.get("/campaigns").await;

    response.assert_json(json!({ "items": [{
        "id": campaign.id,
        "brand": { "name": "Test Brand" },
        "commissionType": "fixed",
        "commissionValue": "8.00",
        "currency": "USD",
        "status": "active",
    }] }));
}

#[tokio::test]
async fn only_active_campaigns_are_listed() {
    let app = TestApp::start().await;
    CampaignBuilder::new().create_draft(&app).await;
    for action in ["publish", "pause", "archive"] {
        let campaign = CampaignBuilder::new()
            .with_title(action)
            .publish(&app)
            .await;
        campaign.change_status(action).await.assert_status(200);
    }

    for parameters in ["sort=newest", "sort=earnings"] {
        assert_eq!(list_titles(&app, parameters).await, ["publish"]);
    }
}

#[tokio::test]
async fn latest_publication_comes_first() {
    let app = TestApp::start().await;
    let old_draft = CampaignBuilder::new()
        .with_title("Third")
        .create_draft(&app)
        .await;
    for title in ["First", "Second"] {
        CampaignBuilder::new().with_title(title).publish(&app).await;
    }

    old_draft.change_status("publish").await.assert_status(200);

    assert_eq!(
        list_titles(&app, "limit=1").await,
        ["Third", "Second", "First"]
    );
}

#[tokio::test]
async fn pages_skip_no_campaign_published_at_the_same_time() {
    let app = TestApp::start().await;
    app.clock.freeze_at(app.state.clock.now());
    for title in ["First", "Second", "Third"] {
        CampaignBuilder::new().with_title(title).publish(&app).await;
    }

    for parameters in ["limit=1", "limit=1&sort=earnings"] {
        assert_eq!(
            list_titles(&app, parameters).await,
            ["Third", "Second", "First"]
        );
    }
}

#[tokio::test]
async fn category_filters_the_list() {
    let app = TestApp::start().await;
    for category in ["app", "local"] {
        CampaignBuilder::new()
            .with_title(category)
            .with_field("category", category)
            .publish(&app)
            .await;
    }

    assert_eq!(list_titles(&app, "category=local").await, ["local"]);
}

#[tokio::test]
async fn empty_parameters_filter_nothing() {
    let app = TestApp::start().await;
    CampaignBuilder::new().publish(&app).await;

    let titles = list_titles(&app, "query=&category=&cursor=&limit=").await;

    assert_eq!(titles, ["Test Campaign"]);
}

#[tokio::test]
async fn brand_id_filters_the_list() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_title("Expected")
        .publish(&app)
        .await;
    CampaignBuilder::new().publish(&app).await;

    let titles = list_titles(&app, &format!("brandId={}", campaign.owner.brand_id)).await;

    assert_eq!(titles, ["Expected"]);
}

#[tokio::test]
async fn earnings_sort_ranks_the_currency_of_the_user_and_then_lists_the_others() {
    let app = TestApp::start().await;
    for (amount, currency) in [
        ("900", "JPY"),
        ("5", "USD"),
        ("9", "USD"),
        ("2", "USD"),
        ("50", "EUR"),
    ] {
        publish_with_sales(&app, amount, currency, 10).await;
    }

    for limit in 1..=5 {
        let titles = list_titles(&app, &format!("sort=earnings&limit={limit}")).await;

        assert_eq!(titles, ["9 USD", "5 USD", "2 USD", "50 EUR", "900 JPY"]);
    }
}

#[tokio::test]
async fn unrated_campaign_ranks_below_a_rated_one() {
    let app = TestApp::start().await;
    publish_with_sales(&app, "1", "USD", 10).await;
    publish_with_sales(&app, "1000", "USD", 9).await;

    assert_eq!(
        list_titles(&app, "sort=earnings").await,
        ["1 USD", "1000 USD"]
    );
}

#[tokio::test]
async fn draft_that_changed_its_currency_is_ranked_in_the_new_one() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_currency("EUR")
        .create_draft(&app)
        .await;
    campaign
        .update_fields(json!({ "currency": "USD" }))
        .await
        .assert_status(200);
    campaign.change_status("publish").await.assert_status(200);

    assert_eq!(list_titles(&app, "sort=earnings").await, ["Test Campaign"]);
}
