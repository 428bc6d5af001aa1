//! Satellite element sets, downloaded from CelesTrak as OMM and served as TLE.
//!
//! CelesTrak's own TLE output omits catalogue numbers above 99999, so the lines are written here.

mod downloader;
mod omm;
mod tle_format;

use std::cmp::Reverse;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::downloader::ElementDownloader;

/// A two-line element set.
#[derive(Clone, Debug, PartialEq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tle {
    /// The catalogue number. Above 99999 the lines carry it in Alpha-5 form: 100001 is `A0001`.
    pub norad_id: u32,
    pub name: String,
    #[schema(min_length = 69, max_length = 69)]
    pub line1: String,
    #[schema(min_length = 69, max_length = 69)]
    pub line2: String,
    /// Can be in the future.
    pub epoch_utc: DateTime<Utc>,
}

/// Keeps the newest element set of each satellite, in order of `norad_id`.
pub fn remove_duplicate_tles(mut tles: Vec<Tle>) -> Vec<Tle> {
    tles.sort_by_key(|tle| (tle.norad_id, Reverse(tle.epoch_utc)));
    tles.dedup_by_key(|tle| tle.norad_id);
    tles
}
