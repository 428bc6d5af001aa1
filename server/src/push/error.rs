//! Why a push was not accepted, classified by what the caller may do next.

use chrono::{DateTime, TimeDelta, Utc};

#[derive(Debug, thiserror::Error)]
#[error("{reason}")]
pub struct PushError {
    pub kind: PushErrorKind,
    /// Safe to log: it never contains the device's token.
    pub reason: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PushErrorKind {
    /// The message was certainly not accepted, and may be sent again after the delay.
    Transient { retry_delay: TimeDelta },
    /// The provider refused the server's access token, which a new one may fix.
    AccessTokenExpired,
    /// The device's token no longer works. APNs reports since when.
    InvalidDeviceToken { since: Option<DateTime<Utc>> },
    /// The provider refused the request for a reason that a retry does not change.
    Permanent,
    /// No response arrived, so the message may have been delivered.
    Unconfirmed,
}

impl PushErrorKind {
    pub(super) const NOT_SENT: Self = Self::Transient { retry_delay: TimeDelta::zero() };

    /// Returns `None` when the message must not be sent again.
    pub fn retry_delay(self) -> Option<TimeDelta> {
        match self {
            Self::Transient { retry_delay } => Some(retry_delay),
            Self::AccessTokenExpired => Some(TimeDelta::zero()),
            Self::InvalidDeviceToken { .. } | Self::Permanent | Self::Unconfirmed => None,
        }
    }
}

impl From<reqwest::Error> for PushError {
    fn from(error: reqwest::Error) -> Self {
        // An APNs URL contains the device's token.
        let error = anyhow::Error::from(error.without_url());
        Self { kind: classify_transport_error(&error), reason: format!("{error:#}") }
    }
}

/// A request was never sent if no connection was made, or if hyper canceled it because the
/// connection closed while the request was still queued.
fn classify_transport_error(error: &anyhow::Error) -> PushErrorKind {
    let was_never_sent = error.chain().any(|cause| {
        cause.downcast_ref().is_some_and(reqwest::Error::is_connect)
            || cause.downcast_ref().is_some_and(hyper::Error::is_canceled)
    });
    if was_never_sent { PushErrorKind::NOT_SENT } else { PushErrorKind::Unconfirmed }
}

#[cfg(test)]
mod tests {
    use hyper::Request;
    use hyper::client::conn::http1::handshake;
    use hyper_util::rt::TokioIo;

    use super::*;

    #[tokio::test]
    async fn a_request_that_was_queued_on_a_closing_connection_may_be_retried() {
        let (stream, _peer) = tokio::io::duplex(1024);
        let (mut sender, connection) = handshake(TokioIo::new(stream)).await.unwrap();
        let response = sender.send_request(Request::new(String::new()));

        drop(connection);

        let error = anyhow::Error::from(response.await.unwrap_err());
        assert_eq!(classify_transport_error(&error), PushErrorKind::NOT_SENT);
    }
}
