//! Extractors that validate their input and reject with an [`ApiError`].

use axum::Json;
use axum::extract::{FromRequest, FromRequestParts, Query, Request};
use axum::http::header;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use headers::authorization::Bearer;
use headers::{Authorization, HeaderMapExt};
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::error::{ApiError, ErrorCode};

/// The UUID in `Authorization: Bearer`.
pub struct DeviceId(pub Uuid);

impl<S: Sync> FromRequestParts<S> for DeviceId {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Response> {
        let authorization = parts.headers.typed_get::<Authorization<Bearer>>();
        let device_id = authorization.and_then(|bearer| bearer.token().parse().ok());
        device_id.map(Self).ok_or_else(|| {
            let message = "Authorization must be `Bearer <deviceId>`, where deviceId is a UUID";
            let error = ApiError::new(ErrorCode::Unauthorized, message);
            ([(header::WWW_AUTHENTICATE, "Bearer")], error).into_response()
        })
    }
}

pub struct ValidJson<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let Json(body) = Json::<T>::from_request(request, state).await?;
        body.validate()?;
        Ok(Self(body))
    }
}

pub struct ValidQuery<T>(pub T);

impl<S: Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, ApiError> {
        let Query(parameters) = Query::<T>::try_from_uri(&parts.uri)?;
        parameters.validate()?;
        Ok(Self(parameters))
    }
}
