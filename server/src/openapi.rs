//! The OpenAPI document, from which the app's API types are generated.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa::{Modify, OpenApi, ToSchema};

use crate::error::ErrorResponse;
use crate::router::merge_feature_routers;

// Every operation needs a session token, unless its handler declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Vouchmint API", description = "Referral campaigns, conversions and payouts."),
    components(schemas(ErrorResponse)),
    security(("bearer" = [])),
    modifiers(&BearerSecurity),
)]
struct BaseDocument;

struct BearerSecurity;

impl Modify for BearerSecurity {
    fn modify(&self, document: &mut openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        document
            .components
            .get_or_insert_default()
            .add_security_scheme("bearer", scheme);
    }
}

pub fn create_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi()
        .merge_from(merge_feature_routers().into_openapi())
        .merge_from(crate::clicks::routes::router().into_openapi());
    document.info.license = None;
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name(ErrorResponse::name())));
    let response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", content)
        .build();
    let operations = document
        .paths
        .paths
        .values_mut()
        .flat_map(|path| {
            [
                &mut path.get,
                &mut path.post,
                &mut path.put,
                &mut path.patch,
                &mut path.delete,
            ]
        })
        .flatten();
    for operation in operations {
        operation
            .responses
            .responses
            .insert("default".to_owned(), response.clone().into());
    }
}
