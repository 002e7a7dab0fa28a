use serde_json::json;

use super::Fixture;

#[tokio::test]
async fn list_shows_the_last_use() {
    let fixture = Fixture::create().await;
    let now = fixture.app.state.clock.now();
    fixture.app.clock.freeze_at(now);
    fixture.sign_in().await.assert_status(200);

    let response = fixture.user.get("/me/passkeys").await;

    response.assert_json(json!({ "items": [{ "name": "Phone", "lastUsedAt": now }] }));
}

#[tokio::test]
async fn list_is_paginated_newest_first() {
    let fixture = Fixture::create().await;
    let second_id = fixture.add_passkey().await.get_id();

    let passkey_ids = fixture
        .user
        .collect_field("/me/passkeys?limit=1", "id")
        .await;

    assert_eq!(passkey_ids, [json!(second_id), json!(fixture.passkey_id)]);
}

#[tokio::test]
async fn list_excludes_other_users() {
    let fixture = Fixture::create().await;

    let response = fixture.app.create_user().await.get("/me/passkeys").await;

    response.assert_json(json!({ "items": [] }));
}

#[tokio::test]
async fn removed_passkey_cannot_sign_in() {
    let fixture = Fixture::create().await;

    fixture
        .delete_passkey(&fixture.user)
        .await
        .assert_status(204);

    fixture.sign_in().await.assert_error(422, "passkey_unknown");
}

#[tokio::test]
async fn passkey_of_a_deleted_account_cannot_sign_in() {
    let fixture = Fixture::create().await;

    fixture.user.delete("/me").await.assert_status(200);

    fixture.sign_in().await.assert_error(422, "passkey_unknown");
}

#[tokio::test]
async fn other_user_cannot_remove_a_passkey() {
    let fixture = Fixture::create().await;
    let other_user = fixture.app.create_user().await;

    let response = fixture.delete_passkey(&other_user).await;

    response.assert_error(404, "not_found");
}
