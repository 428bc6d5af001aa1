//! The OAuth and FCM endpoints of the mock.

use std::collections::HashMap;
use std::sync::LazyLock;

use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Form, Json, Router};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use ovalis_server::push::PushProvider;
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};

use super::{MockPush, PushRequest};

const CLIENT_EMAIL: &str = "push@ovalis.example";
static SIGNING_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap());

pub fn format_service_account(mock_base_url: &str) -> String {
    let key_file = json!({
        "type": "service_account",
        "project_id": "ovalis-test",
        "client_email": CLIENT_EMAIL,
        "private_key": SIGNING_KEY.serialize_pem(),
        "token_uri": format!("{mock_base_url}/token"),
    });
    key_file.to_string()
}

pub fn build_refusal(status: u16, error_code: &str) -> Response {
    let details = json!([
        { "@type": "type.googleapis.com/google.rpc.BadRequest" },
        { "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code },
    ]);
    let body = json!({ "error": { "code": status, "details": details } });
    (StatusCode::from_u16(status).unwrap(), Json(body)).into_response()
}

pub(super) fn build_router() -> Router<MockPush> {
    Router::new()
        .route("/token", post(handle_token_request))
        .route("/v1/projects/ovalis-test/messages:send", post(handle_push))
}

async fn handle_token_request(
    State(mock): State<MockPush>,
    headers: HeaderMap,
    Form(form): Form<HashMap<String, String>>,
) -> Result<Json<Value>, StatusCode> {
    assert_eq!(form["grant_type"], "urn:ietf:params:oauth:grant-type:jwt-bearer");
    let token_uri = format!("http://{}/token", headers["host"].to_str().unwrap());
    verify_assertion(&form["assertion"], &token_uri);

    let mut state = mock.lock_state();
    state.oauth_request_count += 1;
    if state.is_oauth_unavailable {
        return Err(StatusCode::SERVICE_UNAVAILABLE);
    }
    let token = format!("access-{}", state.oauth_request_count);
    Ok(Json(json!({ "access_token": token, "expires_in": 3599 })))
}

fn verify_assertion(assertion: &str, token_uri: &str) {
    let key = DecodingKey::from_rsa_pem(SIGNING_KEY.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_required_spec_claims(&["iss", "aud", "exp"]);
    validation.set_issuer(&[CLIENT_EMAIL]);
    validation.set_audience(&[token_uri]);
    let claims = jsonwebtoken::decode::<Value>(assertion, &key, &validation).unwrap().claims;
    assert_eq!(claims["scope"], "https://www.googleapis.com/auth/firebase.messaging");
    assert!(claims["exp"].as_i64().unwrap() - claims["iat"].as_i64().unwrap() <= 3600);
}

async fn handle_push(State(mock): State<MockPush>, headers: HeaderMap, body: String) -> Response {
    let oauth_request_count = mock.lock_state().oauth_request_count;
    assert_eq!(headers["authorization"], format!("Bearer access-{oauth_request_count}"));
    assert_eq!(headers["content-type"], "application/json");

    let payload: Value = serde_json::from_str(&body).unwrap();
    let request = PushRequest {
        provider: PushProvider::Fcm,
        device_token: payload["message"]["token"].as_str().unwrap().to_owned(),
        apns_expiration: None,
        body,
    };
    let success = Json(json!({ "name": "projects/ovalis-test/messages/1" })).into_response();
    mock.record_request(request).await.unwrap_or(success)
}
