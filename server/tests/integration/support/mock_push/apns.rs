//! The APNs endpoints of the mock, under `/production` and `/sandbox`.

use std::sync::LazyLock;

use axum::extract::{Path, State};
use axum::http::{HeaderMap, StatusCode, Version};
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Json, Router};
use chrono::Utc;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use ovalis_server::push::PushProvider;
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256};
use serde_json::{Value, json};

use super::{MockPush, PushRequest};

pub const KEY_ID: &str = "KEY1234567";
pub const TEAM_ID: &str = "TEAM123456";
pub static SIGNING_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap());

pub fn build_refusal(status: u16, reason: &str) -> Response {
    let status = StatusCode::from_u16(status).unwrap();
    (status, Json(json!({ "reason": reason }))).into_response()
}

pub(super) fn build_router() -> Router<MockPush> {
    Router::new().route("/{environment}/3/device/{token}", post(handle_push))
}

async fn handle_push(
    State(mock): State<MockPush>,
    Path((environment, device_token)): Path<(String, String)>,
    version: Version,
    headers: HeaderMap,
    body: String,
) -> Response {
    let get_header = |name: &str| headers[name].to_str().unwrap();
    assert_eq!(version, Version::HTTP_2);
    assert_eq!(get_header("apns-topic"), "app.ovalis");
    assert_eq!(get_header("apns-push-type"), "alert");
    assert_eq!(get_header("apns-priority"), "10");
    assert_eq!(get_header("apns-collapse-id"), "storm");
    verify_provider_token(&mock, get_header("authorization").strip_prefix("bearer ").unwrap());

    let request = PushRequest {
        provider: match environment.as_str() {
            "sandbox" => PushProvider::ApnsSandbox,
            _ => PushProvider::ApnsProduction,
        },
        device_token,
        apns_expiration: get_header("apns-expiration").parse().ok(),
        body,
    };
    mock.record_request(request).await.unwrap_or_default()
}

/// Verifies each distinct token once, so that the benchmark does not measure the mock.
fn verify_provider_token(mock: &MockPush, token: &str) {
    if mock.lock_state().apns_provider_tokens.contains(token) {
        return;
    }
    let key = DecodingKey::from_ec_pem(SIGNING_KEY.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_required_spec_claims(&["iss"]);
    validation.set_issuer(&[TEAM_ID]);
    let jwt = jsonwebtoken::decode::<Value>(token, &key, &validation).unwrap();
    assert_eq!(jwt.header.kid.as_deref(), Some(KEY_ID));
    let age_seconds = Utc::now().timestamp() - jwt.claims["iat"].as_i64().unwrap();
    assert!((0..3600).contains(&age_seconds));
    mock.lock_state().apns_provider_tokens.insert(token.into());
}
