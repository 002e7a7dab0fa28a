use test_support::TestApp;

use super::fixture::Fixture;
use super::operations::list_operations;

#[test]
fn only_the_expected_routes_are_public() {
    let public_routes: Vec<_> = list_operations()
        .iter()
        .filter(|operation| operation.is_public)
        .map(ToString::to_string)
        .collect();

    assert_eq!(
        public_routes,
        [
            "POST /auth/code/request",
            "POST /auth/code/verify",
            "POST /auth/passkeys/assertion",
            "POST /auth/passkeys/assertion/options",
            "GET /checkout/{id}",
            "GET /config",
            "GET /health",
            "GET /logos/{name}",
            "POST /postback/{campaignId}",
            "POST /postback/{campaignId}/refund",
            "GET /r/{code}",
            "GET /statements/{token}",
            "GET /track.js",
        ]
    );
}

#[tokio::test]
async fn every_other_route_refuses_a_signed_out_caller() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let client = app.create_client();

    for operation in list_operations()
        .iter()
        .filter(|operation| !operation.is_public)
    {
        let response = fixture.send_valid_request(&client, operation).await;
        assert_eq!(response.status, 401, "{operation}");
    }
}

#[tokio::test]
async fn resources_of_another_user_are_not_found_unless_they_are_published() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let other_user = Fixture::create(&app).await.user;

    let mut reachable_routes = Vec::new();
    for operation in list_operations() {
        if !operation.is_public
            && operation.has_path_parameter()
            && fixture
                .send_valid_request(&other_user, &operation)
                .await
                .status
                != 404
        {
            reachable_routes.push(operation.to_string());
        }
    }

    assert_eq!(
        reachable_routes,
        [
            "GET /brands/{id}",
            "GET /campaigns/{id}",
            "POST /campaigns/{id}/join"
        ]
    );
}
