use actix_web::http::header;
use actix_web::middleware::DefaultHeaders;

/// No reply is a web page. `Cross-Origin-Resource-Policy` is absent, since a shop on another origin
/// embeds the images.
pub fn build_security_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"))
        .add((
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; frame-ancestors 'none'",
        ))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::REFERRER_POLICY, "no-referrer"))
}
