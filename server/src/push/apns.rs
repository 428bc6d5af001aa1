//! The Apple Push Notification service: HTTP/2 with ES256 provider tokens.

use std::time::Duration;

use anyhow::Context;
use chrono::serde::ts_milliseconds_option;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::header::AUTHORIZATION;
use reqwest::{Client, RequestBuilder, StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};

use super::access_token::AccessToken;
use super::client::PushProtocol;
use super::{
    COLLAPSE_ID, PushAddress, PushError, PushErrorKind, PushMessage, PushProvider, Urgency,
};
use crate::config::{ApnsConfig, ApnsCredentials};
use crate::http_client::{append_path, create_client_builder};

/// APNs requires renewal at an age between 20 and 60 minutes.
const PROVIDER_TOKEN_LIFETIME: Duration = Duration::from_mins(40);
const THROTTLED_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);
/// The delay that Apple documents for 5xx responses.
const SERVER_ERROR_RETRY_DELAY: TimeDelta = TimeDelta::minutes(15);

pub struct ApnsProtocol {
    client: Client,
    config: ApnsConfig,
    signer: TokenSigner,
}

#[derive(Default, Deserialize)]
pub struct ApnsErrorBody {
    reason: String,
    #[serde(default, with = "ts_milliseconds_option")]
    timestamp: Option<DateTime<Utc>>,
}

impl ApnsProtocol {
    pub fn new(config: &ApnsConfig, credentials: &ApnsCredentials) -> anyhow::Result<Self> {
        let key_path = &credentials.key_path;
        Ok(Self {
            client: create_client_builder().http2_prior_knowledge().build()?,
            config: config.clone(),
            signer: TokenSigner::new(credentials)
                .with_context(|| format!("failed to load OVALIS_APNS_KEY_PATH {key_path:?}"))?,
        })
    }
}

impl PushProtocol for ApnsProtocol {
    type ErrorBody = ApnsErrorBody;

    async fn create_access_token(&self) -> anyhow::Result<AccessToken> {
        Ok(AccessToken { value: self.signer.sign_token()?, lifetime: PROVIDER_TOKEN_LIFETIME })
    }

    fn build_request(
        &self,
        access_token: &str,
        address: &PushAddress,
        message: &PushMessage,
    ) -> RequestBuilder {
        let base_url = if address.provider == PushProvider::ApnsSandbox {
            &self.config.sandbox_url
        } else {
            &self.config.production_url
        };
        self.client
            .post(append_path(base_url, &["3", "device", &address.token]))
            .header(AUTHORIZATION, format!("bearer {access_token}"))
            .header("apns-topic", &self.config.topic)
            .header("apns-push-type", "alert")
            .header("apns-priority", "10")
            .header("apns-expiration", message.expires_at.timestamp())
            .header("apns-collapse-id", COLLAPSE_ID)
            .json(&build_payload(message))
    }

    fn classify_refusal(
        status: StatusCode,
        retry_after: Option<TimeDelta>,
        body: ApnsErrorBody,
    ) -> PushError {
        let kind = match (status.as_u16(), body.reason.as_str()) {
            (410, _) | (400, "BadDeviceToken") => {
                PushErrorKind::InvalidDeviceToken { since: body.timestamp }
            }
            (403, "ExpiredProviderToken") => PushErrorKind::AccessTokenExpired,
            (400, "IdleTimeout") => PushErrorKind::NOT_SENT,
            (429, _) => PushErrorKind::Transient {
                retry_delay: retry_after.unwrap_or(THROTTLED_RETRY_DELAY),
            },
            (500.., _) => PushErrorKind::Transient {
                retry_delay: retry_after.unwrap_or(SERVER_ERROR_RETRY_DELAY),
            },
            // Includes `DeviceTokenNotForTopic`, so that a mistyped topic deletes no registration.
            _ => PushErrorKind::Permanent,
        };
        PushError { kind, reason: format!("status {status}, reason {:?}", body.reason) }
    }
}

fn build_payload(message: &PushMessage) -> Value {
    let alert = json!({ "title": message.title, "body": message.body });
    let aps = match message.urgency {
        Urgency::Silent => json!({ "alert": alert }),
        Urgency::Normal => json!({ "alert": alert, "sound": "default" }),
        Urgency::Urgent => {
            json!({ "alert": alert, "sound": "default", "interruption-level": "time-sensitive" })
        }
    };
    // expo-notifications reads `content.data` from the top-level key `body`.
    json!({ "aps": aps, "body": message.data })
}

struct TokenSigner {
    key: EncodingKey,
    header: Header,
    team_id: String,
}

impl TokenSigner {
    fn new(credentials: &ApnsCredentials) -> anyhow::Result<Self> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(credentials.key_id.clone());
        let signer = Self {
            key: EncodingKey::from_ec_pem(&std::fs::read(&credentials.key_path)?)?,
            header,
            team_id: credentials.team_id.clone(),
        };
        // Detects an unusable key at start instead of during the first storm.
        signer.sign_token()?;
        Ok(signer)
    }

    fn sign_token(&self) -> jsonwebtoken::errors::Result<String> {
        let claims = json!({ "iss": self.team_id, "iat": Utc::now().timestamp() });
        jsonwebtoken::encode(&self.header, &claims, &self.key)
    }
}
