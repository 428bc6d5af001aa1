//! Mocks, fixtures and harnesses for the integration tests and the benchmark.

pub mod api_client;
pub mod environment;
pub mod fixtures;
pub mod mock_feeds;
pub mod mock_push;
pub mod process;
pub mod test_app;

use std::net::SocketAddr;
use std::time::{Duration, Instant};

use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::{TcpListener, TcpSocket};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// Serves `router` on a free loopback port until the test ends. Returns the base URL.
pub async fn spawn_http_server(router: Router) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let listener = listener.tap_io(|stream| stream.set_nodelay(true).unwrap());
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    tokio::spawn(axum::serve(listener, service).into_future());
    base_url
}

/// Returns a loopback URL that refuses connections for as long as the socket exists.
pub fn reserve_closed_port() -> (TcpSocket, String) {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let url = format!("http://{}", socket.local_addr().unwrap());
    (socket, url)
}

pub async fn wait_until(condition: impl FnMut() -> bool) {
    wait_with_timeout(WAIT_TIMEOUT, condition).await;
}

pub async fn wait_with_timeout(timeout: Duration, mut condition: impl FnMut() -> bool) {
    let deadline = Instant::now() + timeout;
    while !condition() {
        assert!(Instant::now() < deadline, "timed out after {timeout:?}");
        tokio::time::sleep(Duration::from_millis(10)).await;
    }
}
