use std::sync::Arc;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use rustls::ClientConfig;
use serde_json::{Value, json};

/// Sends requests to one server, with one token or none.
#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
    headers: HeaderMap,
    pub(super) tls_config: Option<Arc<ClientConfig>>,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // Plain HTTP needs no root certificates, which are slow to load.
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            http_client: builder.build().unwrap(),
            base_url,
            token: None,
            headers: HeaderMap::new(),
            tls_config: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    /// Returns a client that uses `tls_config` for requests and streams.
    pub fn with_tls_config(&self, tls_config: ClientConfig) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            .tls_backend_preconfigured(tls_config.clone());
        Self {
            http_client: builder.build().unwrap(),
            tls_config: Some(Arc::new(tls_config)),
            ..self.clone()
        }
    }

    /// Returns a client that sends this header with each request.
    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    /// For a request with its own headers or body. Pass the result to [`send_request`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url))
            .headers(self.headers.clone());
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn get_with_query(&self, path: &str, parameters: &[(&str, &str)]) -> Reply {
        let query = serde_urlencoded::to_string(parameters).unwrap();
        self.get(&format!("{path}?{query}")).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_with_key(&self, path: &str, idempotency_key: &str, body: &Value) -> Reply {
        let request = self.build_request(Method::POST, path).json(body);
        send_request(request.header("Idempotency-Key", idempotency_key)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn send_login(&self, username: &str, password: &str) -> Reply {
        let body = json!({ "username": username, "applicationPassword": password });
        self.post("/auth/login", body).await
    }

    /// Returns a client that holds the new session's token.
    pub async fn sign_in(&self, username: &str, password: &str) -> Self {
        let session = self.send_login(username, password).await.expect_status(200);
        self.with_token(session["token"].as_str().unwrap())
    }

    /// Follows `nextCursor` to the last page.
    pub async fn list_all_items(&self, path: &str, parameters: &[(&str, &str)]) -> Vec<Value> {
        let mut items = Vec::new();
        let mut reply = self.get_with_query(path, parameters).await;
        loop {
            let page = reply.expect_status(200);
            items.extend_from_slice(page["items"].as_array().unwrap());
            let Some(cursor) = page["nextCursor"].as_str() else {
                return items;
            };
            let next_parameters = [parameters, &[("cursor", cursor)]].concat();
            reply = self.get_with_query(path, &next_parameters).await;
        }
    }
}

pub async fn send_request(request: RequestBuilder) -> Reply {
    let response = request.send().await.unwrap();
    Reply {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.json().await.unwrap_or_default(),
    }
}

#[derive(Debug)]
#[must_use]
pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    /// `null` when the body is not JSON.
    pub body: Value,
}

impl Reply {
    /// Returns the body.
    #[track_caller]
    pub fn expect_status(self, status: u16) -> Value {
        assert_eq!(self.status, status, "body: {}", self.body);
        self.body
    }

    /// Returns the problem document.
    #[track_caller]
    pub fn expect_problem(self, status: u16, code: &str) -> Value {
        let problem = self.expect_status(status);
        assert_eq!(problem["code"], code, "body: {problem}");
        problem
    }

    /// Expects a 422 with exactly this one field error.
    #[track_caller]
    pub fn expect_field_error(self, field: &str, code: &str) {
        let problem = self.expect_problem(422, "validation_failed");
        assert_eq!(collect_field(&problem["errors"], "field"), [field]);
        assert_eq!(problem["errors"][0]["code"], code, "body: {problem}");
    }

    /// Expects a page, and returns `field` of each item.
    #[track_caller]
    pub fn collect_items(self, field: &str) -> Vec<Value> {
        collect_field(&self.expect_status(200)["items"], field)
    }
}

pub fn collect_field(array: &Value, field: &str) -> Vec<Value> {
    let items = array.as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

pub fn count_replies(replies: &[Reply], status: u16) -> usize {
    replies
        .iter()
        .filter(|reply| reply.status == status)
        .count()
}
