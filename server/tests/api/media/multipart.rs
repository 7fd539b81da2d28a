use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::*;
use crate::support::*;

const CONTENT_TYPE: &str = "multipart/form-data; boundary=boundary";
const INCOMPLETE_BODY: &str =
    "--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nthe first bytes";

/// Sends the request head and the start of a file, and leaves the connection open.
async fn start_upload(client: &ApiClient, content_length: usize) -> TcpStream {
    let address = client.base_url.trim_start_matches("http://");
    let token = client.token.as_ref().unwrap();
    let request = format!(
        "POST {IMAGES_PATH} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n\
         Content-Type: {CONTENT_TYPE}\r\nContent-Length: {content_length}\r\n\r\n{INCOMPLETE_BODY}"
    );
    let mut connection = TcpStream::connect(address).await.unwrap();
    connection.write_all(request.as_bytes()).await.unwrap();
    connection
}

async fn assert_form_rejected(form: Form, expected_field: &str, expected_code: &str) {
    let shop = create_shop().await;

    let reply = shop.admin.send_form(Method::POST, IMAGES_PATH, form).await;

    reply.expect_field_error(expected_field, expected_code);
    shop.assert_files(&[]);
}

#[tokio::test]
async fn rejects_an_oversized_content_length_before_the_body_arrives() {
    let shop = create_shop().await;

    let connection = start_upload(&shop.admin, 16 * MEBIBYTE).await;

    let status_line = BufReader::new(connection)
        .lines()
        .next_line()
        .await
        .unwrap();
    assert_eq!(status_line.unwrap(), "HTTP/1.1 413 Payload Too Large");
}

#[tokio::test]
async fn removes_the_file_of_a_cancelled_upload() {
    let shop = create_shop().await;
    let connection = start_upload(&shop.admin, MEBIBYTE).await;
    wait_until("the temporary file", async || shop.list_files().len() == 1).await;

    drop(connection);

    wait_until("the file's removal", async || shop.list_files().is_empty()).await;
}

#[tokio::test]
async fn rejects_a_malformed_body() {
    let shop = create_shop().await;

    for (content_type, body) in [
        ("application/json", "{}"),
        ("multipart/form-data", INCOMPLETE_BODY),
        (CONTENT_TYPE, INCOMPLETE_BODY),
        (
            CONTENT_TYPE,
            "--boundary\r\n\r\nunnamed\r\n--boundary--\r\n",
        ),
        (CONTENT_TYPE, ""),
    ] {
        let request = shop.admin.build_request(Method::POST, IMAGES_PATH);

        let reply = send_request(request.header("Content-Type", content_type).body(body)).await;

        reply.expect_problem(400, "malformed_request");
        shop.assert_files(&[]);
    }
}

#[tokio::test]
async fn rejects_a_form_without_a_file() {
    assert_form_rejected(Form::new().text("title", "Aceite"), "file", "required").await;
}

#[tokio::test]
async fn rejects_a_file_in_a_misnamed_part() {
    let form = Form::new().part("image", build_file_part(&build_jpeg(8, 8)));

    assert_form_rejected(form, "image", "invalid").await;
}

#[tokio::test]
async fn rejects_a_second_file() {
    let photo = build_jpeg(8, 8);
    let form = build_file_form(&photo).part("file", build_file_part(&photo));

    assert_form_rejected(form, "file", "too_many").await;
}

#[tokio::test]
async fn rejects_more_than_16_parts() {
    let form = (0..16).fold(build_file_form(PDF), |form, _| form.text("note", "text"));

    assert_form_rejected(form, "body", "too_many").await;
}

#[tokio::test]
async fn ignores_an_unknown_text_part() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .upload_document(PDF, json!({ "author": "Olivar" }))
        .await;

    reply.expect_status(201);
}
