//! `PUT /registration` and `DELETE /registration`

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::AppState;
use super::error::{ApiError, ErrorCode};
use super::extractors::{DeviceId, ValidJson};
use crate::database::registrations;
use crate::push::{PushAddress, PushProvider};
use crate::registration::{Registration, StationPosition};

#[derive(Deserialize, ToSchema, Validate)]
pub struct RegistrationRequest {
    #[garde(dive)]
    token: PushToken,
    /// The lowest storm level that causes an alert: 1 for G1 to 5 for G5.
    #[garde(range(min = 1, max = 5))]
    #[schema(minimum = 1, maximum = 5)]
    threshold: u8,
    /// May be empty. Stored rounded to 0.1°. The first station determines the quiet hours.
    #[garde(length(max = 50), dive)]
    #[schema(max_items = 50)]
    stations: Vec<StationPosition>,
}

/// The device's native push token.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(tag = "platform", rename_all = "camelCase")]
enum PushToken {
    #[serde(rename_all = "camelCase")]
    Ios {
        /// The APNs device token, in hexadecimal.
        #[garde(length(min = 1, max = 512), custom(validate_hexadecimal))]
        #[schema(min_length = 1, max_length = 512)]
        value: String,
        #[garde(skip)]
        apns_environment: ApnsEnvironment,
    },
    Android {
        /// The FCM registration token, in visible ASCII.
        #[garde(length(min = 1, max = 4096), custom(validate_visible_ascii))]
        #[schema(min_length = 1, max_length = 4096)]
        value: String,
    },
}

/// The APNs environment that issued a token. Development builds use `sandbox`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ApnsEnvironment {
    Production,
    Sandbox,
}

fn validate_hexadecimal(value: &str, _context: &()) -> garde::Result {
    if value.bytes().all(|byte| byte.is_ascii_hexdigit()) {
        return Ok(());
    }
    Err(garde::Error::new("must contain only hexadecimal digits"))
}

fn validate_visible_ascii(value: &str, _context: &()) -> garde::Result {
    if value.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Ok(());
    }
    Err(garde::Error::new("must contain only visible ASCII"))
}

impl From<PushToken> for PushAddress {
    fn from(token: PushToken) -> Self {
        match token {
            PushToken::Ios { value, apns_environment } => Self {
                provider: match apns_environment {
                    ApnsEnvironment::Production => PushProvider::ApnsProduction,
                    ApnsEnvironment::Sandbox => PushProvider::ApnsSandbox,
                },
                // Both cases of a hexadecimal token address the same device.
                token: value.to_ascii_lowercase(),
            },
            PushToken::Android { value } => Self { provider: PushProvider::Fcm, token: value },
        }
    }
}

/// Create or replace the device's registration for storm alerts
///
/// Idempotent. A token that is registered under another device id moves to this one, together with
/// the record of the alerts that it has received.
#[utoipa::path(
    put,
    path = "/registration",
    security(("deviceId" = [])),
    request_body = RegistrationRequest,
    responses(
        (status = NO_CONTENT, description = "The device is registered"),
        (status = BAD_REQUEST, description = "The body is invalid", body = ApiError),
        (status = UNAUTHORIZED, description = "The device id is not a UUID", body = ApiError),
        (status = SERVICE_UNAVAILABLE, description = "The push provider is off", body = ApiError),
        (status = "default", description = "Any other error", body = ApiError),
    )
)]
pub async fn put_registration(
    State(state): State<AppState>,
    DeviceId(device_id): DeviceId,
    ValidJson(request): ValidJson<RegistrationRequest>,
) -> Result<StatusCode, ApiError> {
    let address = PushAddress::from(request.token);
    if !state.enabled_providers.contains(&address.provider) {
        let message = format!("this server has no credentials for {}", address.provider);
        return Err(ApiError::new(ErrorCode::PushProviderDisabled, message));
    }

    let stations = request.stations.into_iter();
    let registration = Registration {
        device_id,
        address,
        threshold: request.threshold,
        stations: stations.map(StationPosition::round_coordinates).collect(),
    };
    state.registration_writer.save_registration(registration).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete everything that is stored about the device
///
/// Idempotent: the response is the same whether or not the device was registered.
#[utoipa::path(
    delete,
    path = "/registration",
    security(("deviceId" = [])),
    responses(
        (status = NO_CONTENT, description = "The device is not registered"),
        (status = UNAUTHORIZED, description = "The device id is not a UUID", body = ApiError),
        (status = "default", description = "Any other error", body = ApiError),
    )
)]
pub async fn delete_registration(
    State(state): State<AppState>,
    DeviceId(device_id): DeviceId,
) -> Result<StatusCode, ApiError> {
    registrations::delete_registration(&state.database, device_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
