//! OAuth 2.0 access tokens for a Google service account, through the JWT bearer grant.

use std::path::Path;
use std::time::Duration;

use chrono::Utc;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::Client;
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::access_token::AccessToken;

const MESSAGING_SCOPE: &str = "https://www.googleapis.com/auth/firebase.messaging";
const JWT_BEARER_GRANT: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: Duration = Duration::from_hours(1);
/// An access token is renewed this long before it expires.
const RENEWAL_MARGIN: Duration = Duration::from_mins(5);

pub struct ServiceAccount {
    key_file: KeyFile,
    key: EncodingKey,
}

#[derive(Deserialize)]
struct KeyFile {
    project_id: String,
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u64,
}

impl ServiceAccount {
    pub fn read_file(path: &Path) -> anyhow::Result<Self> {
        let key_file: KeyFile = serde_json::from_slice(&std::fs::read(path)?)?;
        let key = EncodingKey::from_rsa_pem(key_file.private_key.as_bytes())?;
        let service_account = Self { key_file, key };
        // Detects an unusable key at start instead of during the first storm.
        service_account.sign_assertion()?;
        Ok(service_account)
    }

    pub fn project_id(&self) -> &str {
        &self.key_file.project_id
    }

    pub async fn request_access_token(&self, client: &Client) -> anyhow::Result<AccessToken> {
        let assertion = self.sign_assertion()?;
        let response: TokenResponse = client
            .post(self.key_file.token_uri.clone())
            .form(&[("grant_type", JWT_BEARER_GRANT), ("assertion", &assertion)])
            .send()
            .await?
            .error_for_status()?
            .json()
            .await?;
        Ok(AccessToken {
            value: response.access_token,
            lifetime: Duration::from_secs(response.expires_in).saturating_sub(RENEWAL_MARGIN),
        })
    }

    fn sign_assertion(&self) -> jsonwebtoken::errors::Result<String> {
        let now = Utc::now();
        let claims = json!({
            "iss": self.key_file.client_email,
            "aud": self.key_file.token_uri,
            "scope": MESSAGING_SCOPE,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.key)
    }
}
