//! Parser for CelesTrak's Orbit Mean-Elements Messages (OMM) in JSON.

use anyhow::{Context, ensure};
use chrono::NaiveDateTime;
use serde::Deserialize;
use serde_json::Value;
use tracing::warn;

use super::Tle;
use super::tle_format::{format_line1, format_line2};

/// Angles are in degrees, and the mean motion is in revolutions per day.
#[derive(Deserialize)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
pub struct Omm {
    pub object_name: String,
    /// The international designator, such as `1998-067A`. An unidentified object has none.
    pub object_id: Option<String>,
    pub norad_cat_id: u32,
    pub classification_type: char,
    /// In UTC.
    pub epoch: NaiveDateTime,
    pub mean_motion: f64,
    pub mean_motion_dot: f64,
    pub mean_motion_ddot: f64,
    pub eccentricity: f64,
    pub inclination: f64,
    pub ra_of_asc_node: f64,
    pub arg_of_pericenter: f64,
    pub mean_anomaly: f64,
    pub bstar: f64,
    pub ephemeris_type: u8,
    pub element_set_no: u32,
    pub rev_at_epoch: u32,
}

/// Converts each record to a TLE. An invalid record is skipped, so that it hides no other satellite.
pub fn parse_omm_response(text: &str) -> anyhow::Result<Vec<Tle>> {
    let records: Vec<Value> = serde_json::from_str(text).context("body is not a JSON array")?;
    let mut tles = Vec::new();
    for (record_index, record) in records.into_iter().enumerate() {
        match convert_record(record) {
            Ok(tle) => tles.push(tle),
            Err(error) => warn!(record_index, "skipped an OMM record: {error:#}"),
        }
    }
    ensure!(!tles.is_empty(), "body has no valid OMM record");
    Ok(tles)
}

fn convert_record(record: Value) -> anyhow::Result<Tle> {
    let omm: Omm = serde_json::from_value(record)?;
    Ok(Tle {
        norad_id: omm.norad_cat_id,
        line1: format_line1(&omm)?,
        line2: format_line2(&omm)?,
        epoch_utc: omm.epoch.and_utc(),
        name: omm.object_name,
    })
}
