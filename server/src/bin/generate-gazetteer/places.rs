//! The rows of `cities500.txt` and of the supplement.

use std::path::Path;

use anyhow::Context;
use ovalis_server::gazetteer::SourcePlace;
use serde::Deserialize;

use crate::areas::{AreaNames, Region};
use crate::read_dump_file;

const CITY_COLUMNS: &str = "id name ascii_name alternate_names lat lon feature_class feature_code \
    country_code other_country_codes admin1_code admin2_code admin3_code admin4_code population \
    elevation_m terrain_elevation_m time_zone";
const UNKNOWN_TERRAIN_ELEVATION: i16 = -9999;

// Alternate names dominate the file size, so only large or high-latitude places keep theirs.
const ALTERNATE_NAMES_MIN_POPULATION: u32 = 50_000;
const ALTERNATE_NAMES_MIN_LATITUDE_DEG: f64 = 55.0;

/// The supplement has no alternate names, population or terrain elevation.
#[derive(Deserialize)]
pub struct PlaceRow {
    name: String,
    ascii_name: String,
    #[serde(default)]
    alternate_names: String,
    lat: f64,
    lon: f64,
    country_code: String,
    admin1_code: String,
    #[serde(default)]
    population: u32,
    elevation_m: Option<i16>,
    terrain_elevation_m: Option<i16>,
    time_zone: String,
}

pub fn read_cities(path: &Path) -> anyhow::Result<Vec<PlaceRow>> {
    read_dump_file(path, CITY_COLUMNS)
}

pub fn read_supplement(path: &Path) -> anyhow::Result<Vec<PlaceRow>> {
    csv::Reader::from_path(path)
        .and_then(|reader| reader.into_deserialize().collect())
        .with_context(|| format!("failed to read {path:?}"))
}

impl PlaceRow {
    pub fn into_source_place(self, area_names: &AreaNames) -> anyhow::Result<SourcePlace> {
        let country = area_names.get_country(&self.country_code)?;
        let region = area_names.find_region(&self.country_code, &self.admin1_code);
        let mut area_aliases = country.list_aliases();
        area_aliases.extend(region.and_then(Region::find_abbreviation).map(String::from));
        let terrain_elevation_m =
            self.terrain_elevation_m.filter(|elevation| *elevation != UNKNOWN_TERRAIN_ELEVATION);

        Ok(SourcePlace {
            alternate_names: self.list_alternate_names(),
            name: self.name,
            region: region.map(|region| region.name.clone()),
            country: country.name.trim().to_owned(),
            area_aliases,
            lat: self.lat,
            lon: self.lon,
            elevation_m: self.elevation_m.or(terrain_elevation_m),
            time_zone: self.time_zone,
            population: self.population,
        })
    }

    /// Always includes the ASCII name, which spells umlauts out: `Sodankylae`.
    fn list_alternate_names(&self) -> Vec<String> {
        let mut names = vec![self.ascii_name.clone()];
        if self.population >= ALTERNATE_NAMES_MIN_POPULATION
            || self.lat.abs() >= ALTERNATE_NAMES_MIN_LATITUDE_DEG
        {
            let alternate_names = self.alternate_names.split(',');
            names.extend(alternate_names.filter(|name| is_written_name(name)).map(String::from));
        }
        names
    }
}

/// GeoNames mixes two other kinds of ASCII entry into the alternate names: codes in upper case
/// (`MUC`) and machine transliterations in lower case (`mywnykh`).
fn is_written_name(name: &str) -> bool {
    !name.is_ascii() || (name.contains(char::is_uppercase) && name.contains(char::is_lowercase))
}
