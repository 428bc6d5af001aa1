//! Delivery of one message to one device, through APNs or FCM.

mod access_token;
mod apns;
mod client;
mod error;
mod fcm;
mod sender;
mod service_account;

use std::fmt;

use chrono::{DateTime, Utc};
use sea_orm::{DeriveActiveEnum, EnumIter};
use serde::Serialize;

pub use self::error::{PushError, PushErrorKind};
pub use self::sender::PushSender;

/// Messages that share this identifier replace each other on the device.
const COLLAPSE_ID: &str = "storm";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum PushProvider {
    ApnsProduction,
    ApnsSandbox,
    Fcm,
}

impl fmt::Display for PushProvider {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(match self {
            Self::ApnsProduction => "APNs",
            Self::ApnsSandbox => "APNs sandbox",
            Self::Fcm => "FCM",
        })
    }
}

/// Does not implement `Debug`, which keeps the token out of logs.
#[derive(Clone)]
pub struct PushAddress {
    pub provider: PushProvider,
    pub token: String,
}

#[derive(Clone, Debug)]
pub struct PushMessage {
    pub title: String,
    pub body: String,
    pub data: PushData,
    pub urgency: Urgency,
    pub created_at: DateTime<Utc>,
    /// The provider discards the message if the device is unreachable until this time.
    pub expires_at: DateTime<Utc>,
}

/// What the app receives as the notification's `content.data`.
#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushData {
    pub level: u8,
    pub bin_start_utc: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Urgency {
    /// No sound.
    Silent,
    /// The default sound.
    Normal,
    /// The default sound, and on iOS delivery during a Focus.
    Urgent,
}
