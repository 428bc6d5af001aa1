//! The `generate-gazetteer` binary, on small files in the GeoNames layouts.

use std::fs;
use std::process::{Command, Output};

use ovalis_server::gazetteer::Gazetteer;
use tempfile::TempDir;

const REGIONS: &str = "NO.54\tTroms\tTroms\t1\n";
const COUNTRIES: &str = "# Comment\nNO\tNOR\t578\tNO\tNorway\tOslo\t1\t1\tEU\t.no\tNOK\n";
const SUPPLEMENT: &str = "name,ascii_name,lat,lon,country_code,admin1_code,elevation_m,time_zone\n\
    Lilleøy,Lilleoy,69.6,18.0,NO,99,,Europe/Oslo\n";

fn format_city(country_code: &str, elevation: &str, terrain_elevation: &str) -> String {
    format!(
        "1\tStorøy\tStoroy\tQQQ,Suursaari\t69.65\t18.96\tP\tPPL\t{country_code}\t\t54\t\t\t\t900\t\
        {elevation}\t{terrain_elevation}\tEurope/Oslo\t2023-03-01\n"
    )
}

fn run_generator(directory: &TempDir, cities: &str) -> Output {
    let mut command = Command::new(env!("CARGO_BIN_EXE_generate-gazetteer"));
    command.current_dir(directory).arg("--output=gazetteer");
    let inputs = [
        ("cities", cities),
        ("regions", REGIONS),
        ("countries", COUNTRIES),
        ("supplement", SUPPLEMENT),
    ];
    for (name, content) in inputs {
        fs::write(directory.path().join(name), content).unwrap();
        command.arg(format!("--{name}={name}"));
    }
    command.output().unwrap()
}

fn generate_gazetteer(cities: &str) -> Gazetteer {
    let directory = TempDir::new().unwrap();
    let output = run_generator(&directory, cities);
    assert!(output.status.success(), "{output:?}");
    let bytes = fs::read(directory.path().join("gazetteer")).unwrap();
    Gazetteer::from_compressed_bytes(&bytes).unwrap()
}

#[test]
fn the_elevation_falls_back_to_a_known_terrain_elevation() {
    for (elevation, terrain, expected_m) in
        [("12", "30", Some(12)), ("", "30", Some(30)), ("", "-9999", None)]
    {
        let gazetteer = generate_gazetteer(&format_city("NO", elevation, terrain));
        assert_eq!(gazetteer.search_places("storoy")[0].elevation_m, expected_m);
    }
}

#[test]
fn alternate_names_are_indexed_without_airport_codes() {
    let gazetteer = generate_gazetteer(&format_city("NO", "", "30"));
    let result_counts = ["suursaari", "qqq"].map(|query| gazetteer.search_places(query).len());
    assert_eq!(result_counts, [1, 0]);
}

#[test]
fn a_place_with_an_unknown_admin1_code_has_no_region() {
    let gazetteer = generate_gazetteer("");
    assert_eq!(gazetteer.search_places("lilleoy")[0].region, None);
}

#[test]
fn an_unknown_country_code_is_an_error() {
    let output = run_generator(&TempDir::new().unwrap(), &format_city("XX", "", "30"));
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(message.contains(r#"unknown country_code "XX""#), "{message}");
}
