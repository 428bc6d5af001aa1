//! `GET /places`

use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::AppState;
use super::error::ApiError;
use super::extractors::ValidQuery;
use crate::gazetteer::Place;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PlaceSearchParameters {
    /// The start of a place name, optionally followed by a region or country. Case, diacritics and
    /// punctuation are ignored.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100, example = "tromso, norway")]
    query: String,
}

#[derive(Serialize, ToSchema)]
pub struct PlacesResponse {
    /// At most 10 places, best match first. Empty when the query is blank or nothing matches.
    places: Vec<Place>,
}

/// Search the gazetteer
#[utoipa::path(
    get,
    path = "/places",
    params(PlaceSearchParameters),
    responses(
        (status = OK, description = "The matching places", body = PlacesResponse),
        (status = BAD_REQUEST, description = "`query` is missing or too long", body = ApiError),
        (status = "default", description = "Any other error", body = ApiError),
    )
)]
pub async fn search_places(
    State(state): State<AppState>,
    ValidQuery(parameters): ValidQuery<PlaceSearchParameters>,
) -> Json<PlacesResponse> {
    Json(PlacesResponse { places: state.gazetteer.search_places(&parameters.query) })
}
