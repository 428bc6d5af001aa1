//! Place search over GeoNames data (CC BY 4.0), which is compiled into the binary.
//!
//! `generate-gazetteer` builds the sorted name index once and serializes it, so the server only
//! deserializes it at start.

mod builder;
mod normalization;
mod ranking;
mod search;

use std::io::{Read, Write};

use flate2::Compression;
use flate2::read::GzDecoder;
use flate2::write::GzEncoder;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::builder::SourcePlace;

/// Stored coordinates have four decimals, about 11 m.
const COORDINATE_UNITS_PER_DEGREE: f64 = 10_000.0;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    /// Unique within the gazetteer, but not stable across its releases.
    pub id: u32,
    pub name: String,
    /// The state, province or county.
    #[schema(required)]
    pub region: Option<String>,
    pub country: String,
    pub lat: f64,
    pub lon: f64,
    /// Metres above sea level; null when unknown.
    #[schema(required)]
    pub elevation_m: Option<i16>,
    /// An IANA time zone, such as `Europe/Oslo`.
    pub time_zone: String,
}

#[derive(Default, Serialize, Deserialize)]
pub struct Gazetteer {
    areas: Vec<Area>,
    places: Vec<StoredPlace>,
    /// Sorted by `key`, so that the entries with a common prefix are adjacent.
    names: Vec<NameEntry>,
}

/// The attributes that many places share.
#[derive(Clone, PartialEq, Eq, Hash, Serialize, Deserialize)]
struct Area {
    region: Option<String>,
    country: String,
    time_zone: String,
    /// The normalized words of the region, the country and their aliases.
    words: Vec<String>,
}

#[derive(Serialize, Deserialize)]
struct StoredPlace {
    name: Box<str>,
    area_index: u32,
    lat_units: i32,
    lon_units: i32,
    elevation_m: Option<i16>,
}

#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
struct NameEntry {
    /// The normalized words of one of the place's names, joined without a separator.
    key: Box<str>,
    place_index: u32,
    score: u8,
}

impl Gazetteer {
    pub fn load_bundled() -> anyhow::Result<Self> {
        Self::from_compressed_bytes(include_bytes!("../../data/gazetteer.bin.gz"))
    }

    pub fn from_compressed_bytes(compressed_bytes: &[u8]) -> anyhow::Result<Self> {
        let mut bytes = Vec::new();
        GzDecoder::new(compressed_bytes).read_to_end(&mut bytes)?;
        Ok(postcard::from_bytes(&bytes)?)
    }

    /// Returns the content of `data/gazetteer.bin.gz`.
    pub fn to_compressed_bytes(&self) -> anyhow::Result<Vec<u8>> {
        let mut encoder = GzEncoder::new(Vec::new(), Compression::best());
        encoder.write_all(&postcard::to_vec(self)?)?;
        Ok(encoder.finish()?)
    }

    pub fn place_count(&self) -> u32 {
        self.places.len() as u32
    }

    /// Panics unless `place_index` is less than [`Self::place_count`].
    pub fn get_place(&self, place_index: u32) -> Place {
        let place = &self.places[place_index as usize];
        let area = &self.areas[place.area_index as usize];
        Place {
            id: place_index,
            name: place.name.to_string(),
            region: area.region.clone(),
            country: area.country.clone(),
            lat: f64::from(place.lat_units) / COORDINATE_UNITS_PER_DEGREE,
            lon: f64::from(place.lon_units) / COORDINATE_UNITS_PER_DEGREE,
            elevation_m: place.elevation_m,
            time_zone: area.time_zone.clone(),
        }
    }
}
