//! Mounts one scope per access level, each behind the authorization middleware.

use actix_web::dev::ResourceDef;
use actix_web::guard::{self, Guard};
use actix_web::http::{Method, header};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{HttpResponse, web};
use utoipa::openapi::path::{Operation, PathItem, Paths};
use utoipa_actix_web::OpenApiFactory;

use crate::auth::{Access, authorize_request};
use crate::error::{ApiError, ApiResult};
use crate::routes::configure_routes;

pub fn mount_routes(config: &mut web::ServiceConfig) {
    for access in Access::ALL {
        let scope =
            utoipa_actix_web::scope("").configure(|config| configure_routes(access, config));
        let route_guard = build_route_guard(scope.paths());
        config.service(
            scope
                .guard(route_guard)
                .wrap(from_fn(move |request, next| {
                    authorize_request(access, request, next)
                }))
                .wrap(DefaultHeaders::new().add((header::CACHE_CONTROL, "no-store"))),
        );
    }
    config
        .app_data(
            web::PathConfig::default().error_handler(|_, _| ApiError::NotFound("record").into()),
        )
        .default_service(web::to(reject_unknown_route));
}

/// Matches only the routes in `paths`. The scopes share the empty prefix and Actix never leaves a
/// scope that it has entered, so without this guard the first scope would take every request.
fn build_route_guard(paths: Paths) -> impl Guard {
    let mut routes = Vec::new();
    for (path, mut path_item) in paths.paths {
        let methods: Vec<Method> = iter_operations(&mut path_item)
            .map(|(method, _)| method)
            .collect();
        routes.push((methods, ResourceDef::new(path)));
    }
    guard::fn_guard(move |context| {
        let head = context.head();
        routes.iter().any(|(methods, pattern)| {
            methods.contains(&head.method) && pattern.is_match(head.uri.path())
        })
    })
}

pub fn iter_operations(path_item: &mut PathItem) -> impl Iterator<Item = (Method, &mut Operation)> {
    [
        (Method::GET, &mut path_item.get),
        (Method::HEAD, &mut path_item.head),
        (Method::POST, &mut path_item.post),
        (Method::PUT, &mut path_item.put),
        (Method::PATCH, &mut path_item.patch),
        (Method::DELETE, &mut path_item.delete),
    ]
    .into_iter()
    .filter_map(|(method, operation)| Some((method, operation.as_mut()?)))
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound("route"))
}
