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

/// Converts each record to a TLE. An invalid record is skipped, so that it hides no other one.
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

#[cfg(test)]
mod tests {
    use chrono::DateTime;
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::test_support::create_seeded_config;

    /// A geostationary satellite's elements of 12 February 2021, with some fields replaced.
    fn build_record(replacements: Value) -> Value {
        let mut record = json!({
            "OBJECT_NAME": "GEOSTATIONARY", "OBJECT_ID": "2021-003A", "NORAD_CAT_ID": 47321,
            "CLASSIFICATION_TYPE": "U", "EPOCH": "2021-02-12T20:39:33.456960",
            "MEAN_MOTION": 1.00271889, "MEAN_MOTION_DOT": -1.67e-6, "MEAN_MOTION_DDOT": 0,
            "ECCENTRICITY": 0.00014419, "INCLINATION": 5.482, "RA_OF_ASC_NODE": 309.9001,
            "ARG_OF_PERICENTER": 344.594, "MEAN_ANOMALY": 240.0923, "BSTAR": 0,
            "EPHEMERIS_TYPE": 0, "ELEMENT_SET_NO": 999, "REV_AT_EPOCH": 41,
        });
        for (name, value) in replacements.as_object().unwrap() {
            record[name] = value.clone();
        }
        record
    }

    fn parse_record(replacements: Value) -> anyhow::Result<Tle> {
        Ok(parse_omm_response(&json!([build_record(replacements)]).to_string())?.remove(0))
    }

    /// Reads the lines with an independent parser, which checks their columns and checksums.
    fn parse_lines(replacements: Value) -> sgp4::Elements {
        let tle = parse_record(replacements).unwrap();
        sgp4::Elements::from_tle(None, tle.line1.as_bytes(), tle.line2.as_bytes()).unwrap()
    }

    #[test]
    fn a_record_becomes_its_published_lines() {
        let tle = parse_record(json!({})).unwrap();
        assert_eq!(
            [tle.line1, tle.line2],
            [
                "1 47321U 21003A   21043.86080390 -.00000167  00000+0  00000+0 0  9990",
                "2 47321   5.4820 309.9001 0001441 344.5940 240.0923  1.00271889   410",
            ]
        );
    }

    #[test]
    fn a_six_digit_catalog_number_is_written_in_alpha5() {
        for (norad_id, expected_field) in
            [(100_001, "A0001"), (182_931, "J2931"), (339_999, "Z9999")]
        {
            let tle = parse_record(json!({ "NORAD_CAT_ID": norad_id })).unwrap();
            assert_eq!((tle.norad_id, &tle.line1[2..7]), (norad_id, expected_field));
        }
    }

    #[test]
    fn the_last_instant_of_a_year_rounds_into_the_next_year() {
        let tle = parse_record(json!({ "EPOCH": "2026-12-31T23:59:59.999999" })).unwrap();
        assert_eq!(&tle.line1[18..32], "27001.00000000");
    }

    #[test]
    fn an_unidentified_object_has_a_blank_designator() {
        for object_id in [json!(null), json!(""), json!("UNKNOWN")] {
            let tle = parse_record(json!({ "OBJECT_ID": object_id })).unwrap();
            assert_eq!(&tle.line1[9..17], "        ");
        }
    }

    #[test]
    fn an_invalid_record_hides_no_other_record() {
        let invalid_fields = [
            json!({ "NORAD_CAT_ID": 340_000 }),
            json!({ "ECCENTRICITY": 1.2 }),
            json!({ "MEAN_MOTION": null }),
            json!({ "MEAN_MOTION_DOT": 1.5 }),
            json!({ "EPOCH": "2057-01-01T00:00:00" }),
        ];
        for fields in invalid_fields {
            let body = json!([build_record(fields), build_record(json!({ "NORAD_CAT_ID": 1 }))]);
            let tles = parse_omm_response(&body.to_string()).unwrap();
            let norad_ids: Vec<_> = tles.iter().map(|tle| tle.norad_id).collect();
            assert_eq!(norad_ids, [1], "{body}");
        }
    }

    #[test]
    fn a_body_without_a_valid_record_is_an_error() {
        for body in ["", "[]", "[{}]", "No GP data found", "Invalid query: x"] {
            assert!(parse_omm_response(body).is_err(), "{body}");
        }
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn the_catalog_number_round_trips(norad_id in 1..340_000_u64) {
            prop_assert_eq!(parse_lines(json!({ "NORAD_CAT_ID": norad_id })).norad_id, norad_id);
        }

        #[test]
        fn the_epoch_round_trips_within_a_millisecond(micros in 0..2_700_000_000_000_000_i64) {
            let epoch = DateTime::from_timestamp_micros(micros).unwrap().naive_utc();
            let elements = parse_lines(json!({ "EPOCH": epoch }));
            prop_assert_eq!((elements.datetime - epoch).num_milliseconds(), 0);
        }

        #[test]
        fn bstar_round_trips_to_five_digits(mantissa in -10.0..10.0_f64, exponent in -8..1) {
            let bstar = mantissa * 10_f64.powi(exponent);
            let elements = parse_lines(json!({ "BSTAR": bstar }));
            prop_assert!((elements.drag_term - bstar).abs() <= (bstar.abs() * 5e-5).max(1e-10));
        }

        #[test]
        fn the_orbit_round_trips_to_its_column_precision(
            eccentricity in 0.0..0.99_f64,
            inclination in 0.0..180.0_f64,
            mean_motion in 0.05..17.0_f64,
        ) {
            let elements = parse_lines(json!({
                "ECCENTRICITY": eccentricity,
                "INCLINATION": inclination,
                "MEAN_MOTION": mean_motion,
            }));
            prop_assert!((elements.eccentricity - eccentricity).abs() <= 1e-7);
            prop_assert!((elements.inclination - inclination).abs() <= 1e-4);
            prop_assert!((elements.mean_motion - mean_motion).abs() <= 1e-8);
        }

        #[test]
        fn any_field_value_gives_69_characters_or_an_error(
            name in "BSTAR|ECCENTRICITY|INCLINATION|MEAN_MOTION(_D?DOT)?|OBJECT_ID|EPOCH",
            value in prop_oneof![
                any::<f64>().prop_map(Value::from),
                ".{0,5}-.{0,8}".prop_map(Value::from),
            ],
        ) {
            if let Ok(tle) = parse_record(json!({ name: value })) {
                prop_assert_eq!((tle.line1.len(), tle.line2.len()), (69, 69));
            }
        }
    }
}
