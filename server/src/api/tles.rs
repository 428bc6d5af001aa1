//! `GET /tles`

use std::hash::{DefaultHasher, Hash, Hasher};

use axum::Json;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use headers::{CacheControl, ETag, HeaderMapExt, IfNoneMatch};
use serde::Serialize;
use utoipa::ToSchema;

use super::AppState;
use super::error::{ApiError, ErrorCode};
use crate::database::element_groups;
use crate::satellites::{Tle, remove_duplicate_tles};

#[derive(Serialize, ToSchema)]
pub struct TlesResponse {
    /// One element set per satellite, in order of `noradId`. Never empty.
    tles: Vec<Tle>,
}

/// List the element sets of the CelesTrak groups visual, stations, weather and science
#[utoipa::path(
    get,
    path = "/tles",
    responses(
        (status = OK, description = "The cached element sets", body = TlesResponse,
            headers(("ETag" = String))),
        (status = NOT_MODIFIED, description = "`If-None-Match` names the current `ETag`"),
        (status = SERVICE_UNAVAILABLE, description = "Nothing is downloaded yet", body = ApiError),
        (status = "default", description = "Any other error", body = ApiError),
    )
)]
pub async fn list_tles(
    State(state): State<AppState>,
    request_headers: HeaderMap,
) -> Result<Response, ApiError> {
    let tles = remove_duplicate_tles(element_groups::list_tles(&state.database).await?);
    if tles.is_empty() {
        let message = "no element sets have been downloaded from CelesTrak yet";
        return Err(ApiError::new(ErrorCode::TlesUnavailable, message));
    }

    let etag = compute_etag(&tles);
    let is_modified = request_headers
        .typed_get::<IfNoneMatch>()
        .is_none_or(|condition| condition.precondition_passes(&etag));
    let mut response = if is_modified {
        Json(TlesResponse { tles }).into_response()
    } else {
        StatusCode::NOT_MODIFIED.into_response()
    };
    let response_headers = response.headers_mut();
    response_headers.typed_insert(etag);
    response_headers.typed_insert(CacheControl::new().with_no_cache());
    Ok(response)
}

/// The tag is weak because the gzip and identity encodings share it.
fn compute_etag(tles: &[Tle]) -> ETag {
    let mut hasher = DefaultHasher::new();
    tles.hash(&mut hasher);
    let etag = format!("W/\"{:016x}\"", hasher.finish());
    etag.parse().expect("quoted hex digits are a valid ETag")
}
