//! Walks the OpenAPI document, so every route is covered as soon as it is registered.

use granel_server::openapi::build_openapi;
use granel_server::users::models::Role;
use reqwest::Method;
use serde_json::json;

use crate::support::*;

struct Route {
    method: Method,
    path: String,
    /// Any one of these grants access. Empty for a public route.
    security_schemes: Vec<String>,
}

impl Route {
    fn accepts_any_scheme(&self, schemes: &[&str]) -> bool {
        self.security_schemes
            .iter()
            .any(|scheme| schemes.contains(&scheme.as_str()))
    }
}

fn list_routes() -> Vec<Route> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut routes = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            let requirements = operation["security"].as_array().unwrap();
            routes.push(Route {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                security_schemes: requirements
                    .iter()
                    .flat_map(|requirement| requirement.as_object().unwrap().keys().cloned())
                    .collect(),
            });
        }
    }
    routes
}

/// Sends an invalid path, query and body to each protected route. The route must answer
/// `refusal_status` exactly when it accepts none of `held_schemes`.
async fn assert_route_access(client: &ApiClient, held_schemes: &[&str], refusal_status: u16) {
    let mut routes = list_routes();
    routes.retain(|route| !route.security_schemes.is_empty());
    // The client's own sign-out route comes last, since it ends the session.
    routes.sort_by_key(|route| {
        route.path.ends_with("/logout") && route.accepts_any_scheme(held_schemes)
    });
    assert!(!routes.is_empty());

    for route in routes {
        let Route { method, path, .. } = &route;
        let invalid_path = format!("{}?limit=invalid", path.replace(['{', '}'], ""));
        let request = client.build_request(method.clone(), &invalid_path);
        // The server may close a connection whose request body it did not read.
        let reply = send_request(request.header("Connection", "close").body("{")).await;

        if route.accepts_any_scheme(held_schemes) {
            assert!(
                !matches!(reply.status, 401 | 403 | 500),
                "{method} {path}: {reply:?}"
            );
        } else {
            assert_eq!(reply.status, refusal_status, "{method} {path}");
        }
    }
}

#[tokio::test]
async fn demands_a_token_on_every_protected_route() {
    let server = spawn_test_server().await;

    assert_route_access(&server.anonymous, &[], 401).await;
}

#[tokio::test]
async fn rejects_an_invalid_token_on_every_protected_route() {
    let server = spawn_test_server().await;

    assert_route_access(&server.anonymous.with_token("invalid"), &[], 401).await;
}

#[tokio::test]
async fn limits_a_customer_to_customer_routes() {
    let server = spawn_test_server().await;
    let customer_id = server.admin.create_customer(json!({})).await;
    let customer = server.create_customer_client(customer_id).await;

    assert_route_access(&customer, &["customerToken"], 403).await;
}

#[tokio::test]
async fn limits_a_manager_to_staff_routes() {
    let server = spawn_test_server().await;
    let manager = server.create_staff_client("marta", Role::ShopManager).await;

    assert_route_access(&manager, &["staffToken"], 403).await;
}

#[tokio::test]
async fn limits_an_administrator_to_staff_and_admin_routes() {
    let server = spawn_test_server().await;

    assert_route_access(&server.admin, &["staffToken", "adminToken"], 403).await;
}

#[tokio::test]
async fn limits_a_sign_in_that_awaits_its_code_to_verification() {
    let (server, _smtp) = spawn_server_with_mail().await;
    let password = server.create_two_factor_user("marta").await;
    let client = server.anonymous.sign_in("marta", &password).await;

    assert_route_access(&client, &["verificationToken"], 401).await;
}

#[test]
fn accepts_no_staff_token_on_storefront_routes() {
    for route in list_routes() {
        if route.path.starts_with("/storefront/") && !route.security_schemes.is_empty() {
            assert_eq!(route.security_schemes, ["customerToken"], "{}", route.path);
        }
    }
}

#[test]
fn reserves_store_wide_writes_for_administrators() {
    let prefixes = ["/settings", "/brands", "/rates", "/banners"];
    for route in list_routes() {
        let is_store_wide = prefixes.iter().any(|prefix| route.path.starts_with(prefix));
        if is_store_wide && route.method != Method::GET {
            assert_eq!(route.security_schemes, ["adminToken"], "{}", route.path);
        }
    }
}
