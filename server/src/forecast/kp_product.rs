//! Parser for `noaa-planetary-k-index-forecast.json`.

use std::sync::LazyLock;

use anyhow::{Context, ensure};
use chrono::{DateTime, NaiveDateTime, Utc};
use regex::Regex;
use serde::Deserialize;
use serde_json::{Deserializer, Map, Value};

use super::KpBin;

/// NOAA sometimes writes these literals, which are not JSON.
static NON_FINITE_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("-?(NaN|Infinity)").expect("the pattern is valid"));

type Row = Map<String, Value>;

/// NOAA has switched between these formats in both directions.
#[derive(Deserialize)]
#[serde(untagged, expecting = "expected an array of objects or of arrays")]
enum KpProduct {
    Objects(Vec<Row>),
    /// The first row holds the column names.
    Table(Vec<Vec<Value>>),
}

/// Returns the bins that have a Kp value. The `observed` label is ignored, because NOAA labels the
/// rest of the current day `estimated`: only the time says whether a bin is in the future.
pub fn parse_kp_forecast(text: &str) -> anyhow::Result<Vec<KpBin>> {
    let json = NON_FINITE_NUMBER.replace_all(text, "null");
    // Reads the first value only. NOAA rewrites the file in place, which can leave trailing bytes.
    let rows = match KpProduct::deserialize(&mut Deserializer::from_str(&json))? {
        KpProduct::Objects(rows) => rows,
        KpProduct::Table(table) => convert_table_to_rows(table),
    };

    let mut bins = Vec::new();
    for row in rows {
        let start = parse_start(&row)?;
        bins.extend(parse_kp(&row).and_then(|kp| KpBin::from_reported_kp(start, kp)));
    }
    ensure!(!bins.is_empty(), "no row has a valid kp");
    Ok(bins)
}

fn convert_table_to_rows(table: Vec<Vec<Value>>) -> Vec<Row> {
    let mut table_rows = table.into_iter();
    let header = table_rows.next().unwrap_or_default();
    let column_names = header.iter().map(|name| name.as_str().unwrap_or_default().to_owned());
    table_rows.map(|cells| column_names.clone().zip(cells).collect()).collect()
}

/// A time tag is in UTC although it has no `Z`. The table format has a space in place of the `T`.
fn parse_start(row: &Row) -> anyhow::Result<DateTime<Utc>> {
    let time_tag = row.get("time_tag").and_then(Value::as_str).context("a row has no time_tag")?;
    let start: NaiveDateTime = time_tag
        .trim_end_matches('Z')
        .replace(' ', "T")
        .parse()
        .with_context(|| format!("invalid time_tag {time_tag:?}"))?;
    Ok(start.and_utc())
}

fn parse_kp(row: &Row) -> Option<f64> {
    match row.get("kp")? {
        Value::String(text) => text.parse().ok(),
        value => value.as_f64(),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::test_support::{build_bins, create_seeded_config};

    fn format_objects(bins: &[KpBin]) -> String {
        let rows = bins.iter().map(|bin| {
            let time_tag = bin.start.format("%FT%T").to_string();
            json!({ "time_tag": time_tag, "kp": bin.kp, "observed": "estimated" })
        });
        Value::from_iter(rows).to_string()
    }

    fn format_table(bins: &[KpBin]) -> String {
        let header = json!(["time_tag", "kp", "observed", "noaa_scale"]);
        let rows = bins.iter().map(|bin| {
            let time_tag = bin.start.format("%F %T").to_string();
            json!([time_tag, format!("{:.2}", bin.kp), "predicted", null])
        });
        Value::from_iter([header].into_iter().chain(rows)).to_string()
    }

    fn generate_bins() -> impl Strategy<Value = Vec<KpBin>> {
        let kp = (0..=900).prop_map(|hundredths| f64::from(hundredths) / 100.0);
        prop::collection::vec(kp, 1..81).prop_map(|values| build_bins("2026-12-28 00:00", &values))
    }

    #[test]
    fn kp_zero_is_a_value() {
        let bins = parse_kp_forecast(r#"[{"time_tag":"2027-01-10T18:00:00","kp":0}]"#).unwrap();
        assert_eq!(bins, build_bins("2027-01-10 18:00", &[0.0]));
    }

    #[test]
    fn a_row_without_a_valid_kp_is_left_out() {
        for kp in ["null", "NaN", "-Infinity", r#""NaN""#, r#""""#, "-1", "9.33"] {
            let text = format!(
                r#"[{{"time_tag":"2027-01-10T15:00:00","kp":{kp}}},
                    {{"time_tag":"2027-01-10T18:00:00","kp":2}}]"#
            );
            let expected_bins = build_bins("2027-01-10 18:00", &[2.0]);
            assert_eq!(parse_kp_forecast(&text).unwrap(), expected_bins, "{kp}");
        }
    }

    #[test]
    fn a_body_of_another_shape_is_an_error() {
        let bodies = [
            "",
            "[]",
            "<html>Moved</html>",
            r#"{"kp":5}"#,
            r#"[["time_tag","kp"]]"#,
            r#"[{"time_tag":"2027-01-10T18:00:00","Kp":5}]"#,
            r#"[{"time_tag":"tomorrow","kp":5}]"#,
        ];
        for body in bodies {
            assert!(parse_kp_forecast(body).is_err(), "{body}");
        }
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn the_object_format_round_trips(bins in generate_bins()) {
            prop_assert_eq!(parse_kp_forecast(&format_objects(&bins)).unwrap(), bins);
        }

        #[test]
        fn the_table_format_round_trips(bins in generate_bins()) {
            prop_assert_eq!(parse_kp_forecast(&format_table(&bins)).unwrap(), bins);
        }

        #[test]
        fn bytes_after_the_array_are_ignored(bins in generate_bins(), tail in r"\x00*.*") {
            prop_assert_eq!(parse_kp_forecast(&(format_objects(&bins) + &tail)).unwrap(), bins);
        }

        #[test]
        fn a_truncated_body_is_an_error(bins in generate_bins(), end: prop::sample::Index) {
            let text = format_table(&bins);
            prop_assert!(parse_kp_forecast(&text[..end.index(text.len())]).is_err());
        }

        #[test]
        fn a_corrupted_body_gives_no_kp_outside_the_scale(
            bins in generate_bins(),
            position: prop::sample::Index,
            insertion in r#"[-0-9e.,"\[\]]{1,3}|."#,
        ) {
            let mut text = format_objects(&bins);
            text.insert_str(position.index(text.len()), &insertion);
            let parsed_bins = parse_kp_forecast(&text).unwrap_or_default();
            prop_assert!(parsed_bins.iter().all(|bin| (0.0..=9.0).contains(&bin.kp)));
        }
    }
}
