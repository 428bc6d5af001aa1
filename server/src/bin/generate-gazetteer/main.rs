//! Generates `data/gazetteer.bin.gz` from GeoNames dump files. See `data/README.md`.

mod areas;
mod places;

use std::path::{Path, PathBuf};

use anyhow::Context;
use clap::Parser;
use csv::{ReaderBuilder, StringRecord};
use ovalis_server::gazetteer::Gazetteer;
use serde::de::DeserializeOwned;

use self::areas::AreaNames;

/// Generates the gazetteer that the server bundles
#[derive(Parser)]
struct Arguments {
    /// Path of the GeoNames file cities500.txt
    #[arg(long)]
    cities: PathBuf,
    /// Path of the GeoNames file admin1CodesASCII.txt
    #[arg(long)]
    regions: PathBuf,
    /// Path of the GeoNames file countryInfo.txt
    #[arg(long)]
    countries: PathBuf,
    /// Path of the CSV file with additional places
    #[arg(long)]
    supplement: PathBuf,
    /// Path of the file to write
    #[arg(long)]
    output: PathBuf,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let area_names = AreaNames::read_files(&arguments.regions, &arguments.countries)?;
    let mut rows = places::read_cities(&arguments.cities)?;
    rows.extend(places::read_supplement(&arguments.supplement)?);

    let gazetteer = rows
        .into_iter()
        .map(|row| row.into_source_place(&area_names))
        .collect::<anyhow::Result<Gazetteer>>()?;
    let output_path = arguments.output;
    std::fs::write(&output_path, gazetteer.to_compressed_bytes()?)
        .with_context(|| format!("failed to write {output_path:?}"))?;
    println!("Wrote {} places to {output_path:?}", gazetteer.place_count());
    Ok(())
}

/// Reads a GeoNames dump file, which has no header row. `columns` names its leading columns,
/// separated by spaces.
fn read_dump_file<T: DeserializeOwned>(path: &Path, columns: &str) -> anyhow::Result<Vec<T>> {
    let header: StringRecord = columns.split_whitespace().collect();
    ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .comment(Some(b'#'))
        .has_headers(false)
        .from_path(path)
        .and_then(|reader| {
            reader.into_records().map(|record| record?.deserialize(Some(&header))).collect()
        })
        .with_context(|| format!("failed to read {path:?}"))
}
