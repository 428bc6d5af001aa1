//! The names and abbreviations of countries and their first-level regions.

use std::collections::HashMap;
use std::path::Path;

use anyhow::Context;
use serde::Deserialize;

use crate::read_dump_file;

const REGION_COLUMNS: &str = "code name";
const COUNTRY_COLUMNS: &str = "iso2 iso3 numeric fips name capital area population continent tld";

/// Postal abbreviations of regions that GeoNames identifies by number.
const REGION_ABBREVIATIONS: [(&str, &str); 21] = [
    ("AU.01", "ACT"),
    ("AU.02", "NSW"),
    ("AU.03", "NT"),
    ("AU.04", "QLD"),
    ("AU.05", "SA"),
    ("AU.06", "TAS"),
    ("AU.07", "VIC"),
    ("AU.08", "WA"),
    ("CA.01", "AB"),
    ("CA.02", "BC"),
    ("CA.03", "MB"),
    ("CA.04", "NB"),
    ("CA.05", "NL"),
    ("CA.07", "NS"),
    ("CA.08", "ON"),
    ("CA.09", "PEI"),
    ("CA.10", "QC"),
    ("CA.11", "SK"),
    ("CA.12", "YT"),
    ("CA.13", "NT NWT"),
    ("CA.14", "NU"),
];

/// Other names that people type for countries where the aurora is seen.
const COUNTRY_ALIASES: [(&str, &str); 9] = [
    ("DE", "Deutschland"),
    ("DK", "Danmark"),
    ("FI", "Suomi"),
    ("GB", "Great Britain"),
    ("IS", "Ísland"),
    ("NO", "Norge"),
    ("RU", "Россия"),
    ("SE", "Sverige"),
    ("US", "United States of America"),
];

#[derive(Deserialize)]
pub struct Country {
    pub name: String,
    iso2: String,
    iso3: String,
    /// The top-level domain, which supplies `uk`.
    tld: String,
}

impl Country {
    pub fn list_aliases(&self) -> Vec<String> {
        let mut aliases = vec![self.iso2.clone(), self.iso3.clone(), self.tld.clone()];
        aliases.extend(find_by_code(&COUNTRY_ALIASES, &self.iso2).map(String::from));
        aliases
    }
}

#[derive(Deserialize)]
pub struct Region {
    /// The country code and the admin1 code, such as `US.AK`.
    code: String,
    pub name: String,
}

impl Region {
    pub fn find_abbreviation(&self) -> Option<&str> {
        find_by_code(&REGION_ABBREVIATIONS, &self.code).or(self.code.strip_prefix("US."))
    }
}

fn find_by_code(table: &[(&str, &'static str)], code: &str) -> Option<&'static str> {
    let (_, value) = table.iter().find(|(entry_code, _)| *entry_code == code)?;
    Some(value)
}

pub struct AreaNames {
    regions: HashMap<String, Region>,
    countries: HashMap<String, Country>,
}

impl AreaNames {
    pub fn read_files(regions_path: &Path, countries_path: &Path) -> anyhow::Result<Self> {
        let regions: Vec<Region> = read_dump_file(regions_path, REGION_COLUMNS)?;
        let countries: Vec<Country> = read_dump_file(countries_path, COUNTRY_COLUMNS)?;
        Ok(Self {
            regions: regions.into_iter().map(|region| (region.code.clone(), region)).collect(),
            countries: countries
                .into_iter()
                .map(|country| (country.iso2.clone(), country))
                .collect(),
        })
    }

    pub fn find_region(&self, country_code: &str, admin1_code: &str) -> Option<&Region> {
        self.regions.get(&format!("{country_code}.{admin1_code}"))
    }

    pub fn get_country(&self, country_code: &str) -> anyhow::Result<&Country> {
        self.countries
            .get(country_code)
            .with_context(|| format!("unknown country_code {country_code:?}"))
    }
}
