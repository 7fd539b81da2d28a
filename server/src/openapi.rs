//! Builds the OpenAPI document from the handlers that `routes` registers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::auth::Access;
use crate::database::ChangedResource;
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};
use crate::http::router::iter_operations;
use crate::notifications::models::{NotificationKind, PushPayload};
use crate::notifications::stream::frames::{ClientFrame, ServerFrame};
use crate::routes::configure_routes;

/// `components` lists the schemas that no request or reply body refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Granel API"),
    components(schemas(
        ChangedResource,
        ClientFrame,
        NotificationKind,
        Problem,
        PushPayload,
        ServerFrame
    ))
)]
struct BaseDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    for access in Access::ALL {
        let (_, mut section) = App::new()
            .into_utoipa_app()
            .configure(|config| configure_routes(access, config))
            .split_for_parts();
        for (_, operation) in section.paths.paths.values_mut().flat_map(iter_operations) {
            add_security(operation, access);
            add_problem_response(operation);
        }
        let components = section.components.get_or_insert_default();
        for &name in access.security_schemes() {
            components.add_security_scheme(
                name,
                SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
            );
        }
        document.merge(section);
    }
    document
}

fn add_security(operation: &mut Operation, access: Access) {
    let requirements = access
        .security_schemes()
        .iter()
        .map(|&name| SecurityRequirement::new(name, Vec::<String>::new()));
    operation.security = Some(requirements.collect());
}

fn add_problem_response(operation: &mut Operation) {
    let response = ResponseBuilder::new()
        .description("A problem document")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        );
    operation
        .responses
        .responses
        .insert("default".to_owned(), response.into());
}
