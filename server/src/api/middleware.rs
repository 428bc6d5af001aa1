//! The request timeout and the access log.

use std::time::{Duration, Instant};

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;

use super::error::{ApiError, ErrorCode};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn enforce_timeout(request: Request, next: Next) -> Result<Response, ApiError> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.map_err(|_| {
        let message = format!("request did not complete within {REQUEST_TIMEOUT:?}");
        ApiError::new(ErrorCode::RequestTimeout, message)
    })
}

/// Logs the matched route instead of the URI, whose query holds what the user searched for.
pub async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let start_time = Instant::now();
    let response = next.run(request).await;
    tracing::debug!(
        %method,
        route = route.as_ref().map(MatchedPath::as_str),
        status = response.status().as_u16(),
        duration = ?start_time.elapsed(),
        "handled request"
    );
    response
}
