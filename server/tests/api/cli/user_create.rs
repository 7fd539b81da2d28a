use tempfile::TempDir;

use crate::support::*;

#[tokio::test]
async fn creates_a_user_while_the_server_runs() {
    let directory = TempDir::new().unwrap();
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    let password = run_user_create(directory.path(), "marta", "--role shop_manager");

    let reply = server.anonymous.send_login("marta", &password).await;
    assert_eq!(reply.expect_status(200)["role"], "shop_manager");
}

#[test]
fn rejects_a_username_that_differs_only_in_case() {
    let directory = TempDir::new().unwrap();
    run_user_create(directory.path(), "marta", "--role admin");
    let arguments = "user create --username MARTA --email other@example.com --role admin";

    let stderr = expect_failure(&mut build_command(directory.path(), arguments));

    assert_eq!(stderr, "Error: username is already in use\n");
}

#[test]
fn migrates_once_when_commands_start_simultaneously() {
    let directory = TempDir::new().unwrap();
    let path = directory.path();

    let password_lengths = std::thread::scope(|scope| {
        ["ana", "luis", "marta"]
            .map(|username| scope.spawn(move || run_user_create(path, username, "--role admin")))
            .map(|thread| thread.join().unwrap().len())
    });

    assert_eq!(password_lengths, [29, 29, 29]);
}

#[tokio::test]
async fn never_skips_two_factor_when_mail_is_not_configured() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "marta", "--role admin --two-factor");
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    let reply = server.anonymous.send_login("marta", &password).await;

    reply.expect_problem(503, "mail_unavailable");
}
