//! The real server binary as a child process.

use std::fs;
use std::process::{Child, Command, ExitStatus};

use rustix::process::{Pid, Signal, kill_process};
use tempfile::NamedTempFile;

use super::api_client::ApiClient;
use super::environment::TestEnvironment;
use super::wait_until;

const ADDRESS_LOG_PREFIX: &str = "listening address=";

/// Dropping it kills the process.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub fn spawn(environment: &TestEnvironment) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_ovalis-server"))
            .env_clear()
            .envs(&environment.variables)
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();
        Self { child, log_file }
    }

    /// Spawns the server and waits until it listens.
    pub async fn start(environment: &TestEnvironment) -> (Self, ApiClient) {
        let server = Self::spawn(environment);
        wait_until(|| server.find_base_url().is_some()).await;
        let api = ApiClient::new(server.find_base_url().unwrap());
        (server, api)
    }

    pub fn process_id(&self) -> u32 {
        self.child.id()
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn stop_with_signal(&mut self, signal: Signal) -> ExitStatus {
        kill_process(Pid::from_child(&self.child), signal).unwrap();
        self.wait_for_exit().await
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until(|| self.child.try_wait().unwrap().is_some()).await;
        self.child.wait().unwrap()
    }

    fn find_base_url(&self) -> Option<String> {
        let log = self.read_log();
        let (address, _) = log.split_once(ADDRESS_LOG_PREFIX)?.1.split_once('\n')?;
        Some(format!("http://{address}"))
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("Server log:\n{}", self.read_log());
        }
    }
}
