//! Firebase Cloud Messaging, HTTP v1.

use chrono::TimeDelta;
use reqwest::{Client, RequestBuilder, StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::access_token::AccessToken;
use super::client::PushProtocol;
use super::service_account::ServiceAccount;
use super::{COLLAPSE_ID, PushAddress, PushError, PushErrorKind, PushMessage, Urgency};
use crate::http_client::{append_path, create_client_builder};

/// The app creates both channels. On Android the channel decides whether a sound plays.
const AUDIBLE_CHANNEL_ID: &str = "storm-alerts";
const SILENT_CHANNEL_ID: &str = "storm-alerts-silent";
const THROTTLED_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);
const SERVER_ERROR_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);

pub struct FcmProtocol {
    client: Client,
    send_url: Url,
    service_account: ServiceAccount,
}

#[derive(Default, Deserialize)]
pub struct FcmErrorBody {
    error: ErrorStatus,
}

#[derive(Default, Deserialize)]
struct ErrorStatus {
    details: Vec<ErrorDetail>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ErrorDetail {
    #[serde(rename = "@type")]
    type_url: String,
    error_code: Option<String>,
}

impl FcmErrorBody {
    fn find_error_code(&self) -> Option<&str> {
        let mut details = self.error.details.iter();
        let detail = details.find(|detail| detail.type_url.ends_with("FcmError"))?;
        detail.error_code.as_deref()
    }
}

impl FcmProtocol {
    pub fn new(base_url: &Url, service_account: ServiceAccount) -> reqwest::Result<Self> {
        let project_id = service_account.project_id();
        Ok(Self {
            client: create_client_builder().build()?,
            send_url: append_path(base_url, &["v1", "projects", project_id, "messages:send"]),
            service_account,
        })
    }
}

impl PushProtocol for FcmProtocol {
    type ErrorBody = FcmErrorBody;

    async fn create_access_token(&self) -> anyhow::Result<AccessToken> {
        self.service_account.request_access_token(&self.client).await
    }

    fn build_request(
        &self,
        access_token: &str,
        address: &PushAddress,
        message: &PushMessage,
    ) -> RequestBuilder {
        self.client
            .post(self.send_url.clone())
            .bearer_auth(access_token)
            .json(&build_payload(&address.token, message))
    }

    fn classify_refusal(
        status: StatusCode,
        retry_after: Option<TimeDelta>,
        body: FcmErrorBody,
    ) -> PushError {
        let error_code = body.find_error_code().unwrap_or_default();
        let kind = match (status.as_u16(), error_code) {
            // A 404 without this code can mean a wrong project, and a 400 can mean a bad payload.
            (404, "UNREGISTERED") => PushErrorKind::InvalidDeviceToken { since: None },
            (401, _) => PushErrorKind::AccessTokenExpired,
            (429, _) => PushErrorKind::Transient {
                retry_delay: retry_after.unwrap_or(THROTTLED_RETRY_DELAY),
            },
            (500.., _) => PushErrorKind::Transient {
                retry_delay: retry_after.unwrap_or(SERVER_ERROR_RETRY_DELAY),
            },
            _ => PushErrorKind::Permanent,
        };
        PushError { kind, reason: format!("status {status}, errorCode {error_code:?}") }
    }
}

fn build_payload(device_token: &str, message: &PushMessage) -> Value {
    let channel_id = match message.urgency {
        Urgency::Silent => SILENT_CHANNEL_ID,
        Urgency::Normal | Urgency::Urgent => AUDIBLE_CHANNEL_ID,
    };
    let ttl_seconds = (message.expires_at - message.created_at).num_seconds();
    json!({
        "message": {
            "token": device_token,
            "notification": { "title": message.title, "body": message.body },
            // expo-notifications reads `content.data` from a JSON string under `data.body`.
            "data": { "body": json!(message.data).to_string() },
            "android": {
                "priority": "high",
                "ttl": format!("{ttl_seconds}s"),
                "notification": { "channelId": channel_id, "tag": COLLAPSE_ID },
            },
        },
    })
}
