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
        let kind =
            if error.is_connect() { PushErrorKind::NOT_SENT } else { PushErrorKind::Unconfirmed };
        // An APNs URL contains the device's token.
        let reason = format!("{:#}", anyhow::Error::from(error.without_url()));
        Self { kind, reason }
    }
}
