//! `GET /health`

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::AppState;
use super::error::ApiError;
use crate::database::element_groups;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthResponse {
    version: &'static str,
    /// When a valid Kp forecast last arrived from NOAA; null if none has since the server started.
    #[schema(required)]
    forecast_fetched_at: Option<DateTime<Utc>>,
    /// When the oldest cached CelesTrak group was downloaded; null before the first download.
    #[schema(required)]
    tles_fetched_at: Option<DateTime<Utc>>,
}

/// Report that the server and its database respond, and the age of the upstream data
#[utoipa::path(
    get,
    path = "/health",
    responses(
        (status = OK, description = "The server is ready", body = HealthResponse),
        (status = "default", description = "An error", body = ApiError),
    )
)]
pub async fn get_health(State(state): State<AppState>) -> Result<Json<HealthResponse>, ApiError> {
    let tles_fetched_at = element_groups::find_oldest_fetch_time(&state.database).await?;
    Ok(Json(HealthResponse {
        version: env!("CARGO_PKG_VERSION"),
        forecast_fetched_at: *state.forecast_fetched_at.borrow(),
        tles_fetched_at,
    }))
}
