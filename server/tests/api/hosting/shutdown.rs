use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::*;

#[tokio::test]
async fn completes_a_request_in_progress_before_it_exits() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "admin", "--role admin");
    let mut server = spawn_server_process(&mut build_command(directory.path(), "serve"));
    let admin = server.anonymous.sign_in("admin", &password).await;
    let mut stream = admin.open_live_stream().await;
    let body = r#"{"name": "Wholesale"}"#;
    let head = format!(
        "POST /rates HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Expect: 100-continue\r\nContent-Length: {}\r\n\r\n",
        admin.token.as_ref().unwrap(),
        body.len()
    );
    let mut socket = BufReader::new(TcpStream::connect(server.address).await.unwrap());
    let mut replies = String::new();
    socket.write_all(head.as_bytes()).await.unwrap();
    // "100 Continue" shows that the server has started the request.
    socket.read_line(&mut replies).await.unwrap();

    server.send_signal("TERM");
    stream.wait_for_frame("close").await;
    socket.write_all(body.as_bytes()).await.unwrap();

    socket.read_to_string(&mut replies).await.unwrap();
    assert!(replies.contains("HTTP/1.1 201 Created"), "{replies}");
    assert!(server.wait_for_exit().success());
}
