//! Integration tests: the real router, migrations and SQLite, with loopback mocks upstream.
//!
//! They share one binary, because each further test binary would link every dependency again.

mod alert_delivery;
mod alert_retries;
mod apns;
mod configuration;
mod database_compatibility;
mod fcm;
mod forecast_polling;
mod gazetteer_generator;
mod http_layer;
mod places;
mod pruning;
mod registration;
mod registration_writer;
mod server_process;
pub mod support;
mod tles;
