use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestBrandOwner, TestUser};

async fn publish_titles(app: &TestApp, titles: &[&str]) -> TestBrandOwner {
    let owner = app.create_brand_owner().await;
    for title in titles {
        CampaignBuilder::new()
            .with_owner(&owner)
            .with_title(title)
            .publish(app)
            .await;
    }
    owner
}

async fn search_titles(user: &TestUser, query: &str) -> Vec<Value> {
    let parameters = serde_urlencoded::to_string([("query", query)]).unwrap();
    user.collect_field(&format!("/campaigns?{parameters}"), "title")
        .await
}

#[tokio::test]
async fn search_ignores_case_accents_and_width() {
    let app = TestApp::start().await;
    let user = publish_titles(&app, &["Café Crème", "Green tea"]).await;

    for query in ["cafe", "CAFÉ", "cafe\u{301}", "ＣＡＦＥ", " creme ", "rém"] {
        assert_eq!(search_titles(&user, query).await, ["Café Crème"], "{query}");
    }
}

#[tokio::test]
async fn search_treats_every_character_as_text() {
    let app = TestApp::start().await;
    let titles = [
        "50% off",
        "snake_case",
        r"back\slash",
        "Joe's",
        "$1 deal",
        "Why?",
    ];
    let user = publish_titles(&app, &titles).await;

    for (query, expected_title) in ["%", "_", r"\", "'", "$1", "?"].into_iter().zip(titles) {
        assert_eq!(search_titles(&user, query).await, [expected_title]);
    }
}

#[tokio::test]
async fn search_finds_japanese_and_chinese_substrings() {
    let app = TestApp::start().await;
    let titles = [
        "毎月届くコーヒー豆",
        "精品咖啡订阅",
        "宇治の抹茶",
        "朝のヨガ教室",
    ];
    let user = publish_titles(&app, &titles).await;

    for (query, expected_title) in ["コーヒー", "咖啡", "茶", "ﾖｶﾞ"].into_iter().zip(titles)
    {
        assert_eq!(search_titles(&user, query).await, [expected_title]);
    }
}

#[tokio::test]
async fn search_needs_every_word_in_any_order() {
    let app = TestApp::start().await;
    let user = publish_titles(&app, &["Fresh coffee beans", "Fresh flowers"]).await;

    assert_eq!(
        search_titles(&user, "beans\u{3000}fresh").await,
        ["Fresh coffee beans"]
    );
}

#[tokio::test]
async fn blank_query_matches_everything() {
    let app = TestApp::start().await;
    let user = publish_titles(&app, &["Green tea"]).await;

    assert_eq!(search_titles(&user, "  ").await, ["Green tea"]);
}

#[tokio::test]
async fn search_follows_an_edited_description() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    campaign
        .update_fields(json!({ "description": "Roasted weekly" }))
        .await
        .assert_status(200);

    assert_eq!(
        search_titles(&campaign.owner, "roasted").await,
        ["Test Campaign"]
    );
}

#[tokio::test]
async fn search_follows_a_renamed_brand() {
    let app = TestApp::start().await;
    let owner = publish_titles(&app, &["Green tea"]).await;

    owner
        .patch("/me/brand", json!({ "name": "Ember" }))
        .await
        .assert_status(200);

    assert_eq!(search_titles(&owner, "ember").await, ["Green tea"]);
    assert!(search_titles(&owner, "Test Brand").await.is_empty());
}

#[tokio::test]
async fn query_over_200_characters_is_refused() {
    let app = TestApp::start().await;
    let path = format!("/campaigns?query={}", "a".repeat(201));

    let response = app.create_promoter().await.get(&path).await;

    response.assert_field_error("query");
}
