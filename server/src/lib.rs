//! The Ovalis server: storm alerts, satellite elements and place search.

pub mod alerts;
pub mod api;
pub mod config;
pub mod database;
pub mod forecast;
pub mod gazetteer;
mod http_client;
mod jobs;
mod migrations;
pub mod push;
pub mod registration;
pub mod satellites;
pub mod server;
#[cfg(test)]
mod test_support;
