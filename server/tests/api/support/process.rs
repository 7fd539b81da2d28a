//! Runs the real `granel-server` binary.

use std::io::{BufRead, BufReader};
use std::net::SocketAddr;
use std::os::unix::fs::PermissionsExt;
use std::path::{Path, PathBuf};
use std::process::{Child, Command, ExitStatus, Stdio};
use std::sync::{Arc, Mutex};

use serde_json::Value;
use tempfile::TempDir;

use super::{ApiClient, TestServer, wait_until};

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

/// `url_path` is a record's field, such as `src`.
pub fn resolve_file_path(data_directory: &TempDir, url_path: &Value) -> PathBuf {
    data_directory
        .path()
        .join(url_path.as_str().unwrap().trim_start_matches('/'))
}

/// Returns the permission bits in octal, such as "600".
pub fn read_file_mode(path: &Path) -> String {
    format!(
        "{:o}",
        path.metadata().unwrap().permissions().mode() & 0o777
    )
}

impl TestServer {
    /// Builds a command on this server's data directory.
    pub fn build_command(&self, arguments: &str) -> Command {
        build_command(self.data_directory.path(), arguments)
    }

    /// Expects success, and returns stdout.
    #[track_caller]
    pub fn run_command(&self, arguments: &str) -> String {
        expect_success(&mut self.build_command(arguments))
    }
}

/// A `serve` process. Dropping it sends SIGKILL.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub anonymous: ApiClient,
    child: Child,
    log: Arc<Mutex<Vec<String>>>,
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
    let log = Arc::new(Mutex::new(Vec::new()));
    let shared_log = log.clone();
    // A full pipe would block the server.
    std::thread::spawn(move || {
        for line in log_lines {
            eprintln!("{line}");
            shared_log.lock().unwrap().push(line);
        }
    });
    ServerProcess {
        address,
        anonymous: ApiClient::new(format!("http://{address}")),
        child,
        log,
    }
}

impl ServerProcess {
    /// `signal_name` is a name without its prefix, such as `TERM`.
    pub fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -s {signal_name} {}", self.child.id());
        expect_success(Command::new("sh").args(["-c", &script]));
    }

    /// Waits until the log contains `text`, and returns the lines that follow the start-up.
    pub async fn wait_for_log(&self, text: &str) -> String {
        let read_log = || self.log.lock().unwrap().join("\n");
        wait_until(text, async || read_log().contains(text)).await;
        read_log()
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
