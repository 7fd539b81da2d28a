//! Runs the real `granel-server` binary.

use std::io::{BufRead, BufReader};
use std::net::SocketAddr;
use std::path::Path;
use std::process::{Child, Command, ExitStatus, Stdio};

use serde_json::Value;

use super::ApiClient;

/// `arguments` are separated by spaces. The command inherits no environment variable.
pub fn build_command(data_directory: &Path, arguments: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_granel-server"));
    command
        .args(arguments.split_whitespace())
        .env_clear()
        .env("GRANEL_DATA_DIR", data_directory)
        .env("GRANEL_BIND_ADDRESS", "127.0.0.1:0");
    command
}

/// Returns stdout.
#[track_caller]
pub fn expect_success(command: &mut Command) -> String {
    let output = command.output().unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

/// Returns stderr.
#[track_caller]
pub fn expect_failure(command: &mut Command) -> String {
    let output = command.output().unwrap();
    assert!(!output.status.success(), "{output:?}");
    String::from_utf8(output.stderr).unwrap()
}

/// Runs `user create` with further `options`, and returns the application password.
pub fn run_user_create(data_directory: &Path, username: &str, options: &str) -> String {
    let arguments =
        format!("user create --username {username} --email {username}@example.com {options}");
    let stdout = expect_success(&mut build_command(data_directory, &arguments));
    stdout.lines().last().unwrap().to_owned()
}

/// A `serve` process. Dropping it sends SIGKILL.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub anonymous: ApiClient,
    child: Child,
}

/// Starts a `serve` command from [`build_command`] and waits until it logs its address.
pub fn spawn_server_process(command: &mut Command) -> ServerProcess {
    let mut child = command.stderr(Stdio::piped()).spawn().unwrap();
    let mut log_lines = BufReader::new(child.stderr.take().unwrap())
        .lines()
        .map_while(Result::ok);
    let address: SocketAddr = log_lines
        .find_map(|line| {
            eprintln!("{line}");
            let entry: Value = serde_json::from_str(&line).ok()?;
            entry["fields"]["address"].as_str()?.parse().ok()
        })
        .expect("the server exited before it logged its address");
    // A full pipe would block the server.
    std::thread::spawn(move || log_lines.for_each(|line| eprintln!("{line}")));
    ServerProcess {
        address,
        anonymous: ApiClient::new(format!("http://{address}")),
        child,
    }
}

impl ServerProcess {
    /// `signal_name` is a name without its prefix, such as `TERM`.
    pub fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -s {signal_name} {}", self.child.id());
        expect_success(Command::new("sh").args(["-c", &script]));
    }

    pub fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
