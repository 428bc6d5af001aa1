//! Builds the name index from source places.

use std::collections::{BTreeSet, HashMap};

use super::normalization::normalize_words;
use super::ranking::{PRIMARY_NAME_BONUS, compute_place_score};
use super::{Area, COORDINATE_UNITS_PER_DEGREE, Gazetteer, NameEntry, StoredPlace};

/// Words that people type either in full or abbreviated.
const ABBREVIATIONS: [(&str, &str); 4] =
    [("saint", "st"), ("sainte", "ste"), ("fort", "ft"), ("mount", "mt")];
/// First words that people leave out: `tekapo` finds Lake Tekapo.
const OPTIONAL_FIRST_WORDS: [&str; 6] = ["the", "lake", "mount", "fort", "port", "cape"];

#[derive(Clone, Default)]
pub struct SourcePlace {
    pub name: String,
    pub alternate_names: Vec<String>,
    pub region: Option<String>,
    pub country: String,
    /// Other names of the region and the country, such as `AK`, `USA` and `Norge`.
    pub area_aliases: Vec<String>,
    pub lat: f64,
    pub lon: f64,
    pub elevation_m: Option<i16>,
    pub time_zone: String,
    pub population: u32,
}

impl FromIterator<SourcePlace> for Gazetteer {
    fn from_iter<I: IntoIterator<Item = SourcePlace>>(sources: I) -> Self {
        let mut gazetteer = Self::default();
        let mut area_indexes = HashMap::new();
        for (place_index, source) in (0..).zip(sources) {
            let area_index = *area_indexes.entry(build_area(&source)).or_insert_with_key(|area| {
                gazetteer.areas.push(area.clone());
                gazetteer.areas.len() as u32 - 1
            });
            gazetteer.names.extend(build_name_entries(&source, place_index));
            gazetteer.places.push(StoredPlace {
                name: source.name.into(),
                area_index,
                lat_units: (source.lat * COORDINATE_UNITS_PER_DEGREE).round() as i32,
                lon_units: (source.lon * COORDINATE_UNITS_PER_DEGREE).round() as i32,
                elevation_m: source.elevation_m,
            });
        }
        gazetteer.names.sort_unstable();
        gazetteer
    }
}

fn build_area(source: &SourcePlace) -> Area {
    let labels = source.region.iter().chain([&source.country]).chain(&source.area_aliases);
    Area {
        region: source.region.clone(),
        country: source.country.clone(),
        time_zone: source.time_zone.clone(),
        words: labels.flat_map(|label| normalize_words(label)).collect(),
    }
}

fn build_name_entries(source: &SourcePlace, place_index: u32) -> Vec<NameEntry> {
    let primary_keys = list_primary_keys(&source.name);
    let alternate_keys =
        source.alternate_names.iter().map(|name| normalize_words(name).concat()).collect();
    let place_score = compute_place_score(source.population, source.lat);

    primary_keys
        .union(&alternate_keys)
        .map(|key| {
            let bonus = if primary_keys.contains(key) { PRIMARY_NAME_BONUS } else { 0 };
            NameEntry { key: key.as_str().into(), place_index, score: place_score + bonus }
        })
        .collect()
}

/// The keys of the displayed name and of the other ways to type it.
fn list_primary_keys(name: &str) -> BTreeSet<String> {
    let words = normalize_words(name);
    let mut keys = BTreeSet::from([words.concat()]);
    for (full_word, abbreviation) in ABBREVIATIONS {
        keys.insert(join_with_replacement(&words, full_word, abbreviation));
        keys.insert(join_with_replacement(&words, abbreviation, full_word));
    }
    if let [first_word, other_words @ ..] = words.as_slice()
        && OPTIONAL_FIRST_WORDS.contains(&first_word.as_str())
    {
        keys.insert(other_words.concat());
    }
    keys
}

fn join_with_replacement(words: &[String], original: &str, replacement: &str) -> String {
    words.iter().map(|word| if word == original { replacement } else { word }).collect()
}
