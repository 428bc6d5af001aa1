//! The HTTP API. Each resource has one file with its handlers and its request and response types.

mod error;
mod extractors;
mod health;
mod middleware;
mod places;
mod rate_limit;
mod registration;
mod tles;

use std::sync::Arc;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::middleware::{from_fn, from_fn_with_state};
use chrono::{DateTime, Utc};
use sea_orm::DatabaseConnection;
use tokio::sync::watch;
use tower_http::compression::CompressionLayer;
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityScheme};
use utoipa::openapi::{ComponentsBuilder, InfoBuilder, OpenApi, OpenApiBuilder};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::error::{ApiError, ErrorCode};
pub use self::rate_limit::ClientRateLimiter;
use crate::database::registration_writer::RegistrationWriter;
use crate::gazetteer::Gazetteer;
use crate::push::PushProvider;

const MAX_BODY_BYTES: usize = 16 * 1024;

#[derive(Clone)]
pub struct AppState {
    pub database: DatabaseConnection,
    pub registration_writer: RegistrationWriter,
    pub gazetteer: Arc<Gazetteer>,
    pub enabled_providers: Arc<[PushProvider]>,
    pub forecast_fetched_at: watch::Receiver<Option<DateTime<Utc>>>,
    pub rate_limiter: Arc<ClientRateLimiter>,
}

/// The router must be served with `ConnectInfo<SocketAddr>`, which the rate limit reads.
pub fn build_router(state: AppState) -> Router {
    Router::from(build_routes())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches the path"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "the route has no such method")
        })
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn(middleware::enforce_timeout))
        .layer(from_fn_with_state(state.rate_limiter.clone(), rate_limit::enforce_rate_limit))
        .layer(CompressionLayer::new())
        .layer(from_fn(middleware::log_request))
        .with_state(state)
}

pub fn build_openapi() -> OpenApi {
    let info = InfoBuilder::new()
        .title("Ovalis API")
        .description(Some(env!("CARGO_PKG_DESCRIPTION")))
        .version(env!("CARGO_PKG_VERSION"));
    let device_id_scheme = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .description(Some("The random UUID that the device generated for itself"))
        .build();
    let components = ComponentsBuilder::new()
        .security_scheme("deviceId", SecurityScheme::Http(device_id_scheme))
        .build();

    OpenApiBuilder::new()
        .info(info)
        .components(Some(components))
        .build()
        .merge_from(build_routes().into_openapi())
}

fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(health::get_health))
        .routes(routes!(places::search_places))
        .routes(routes!(registration::put_registration, registration::delete_registration))
        .routes(routes!(tles::list_tles))
}
