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
    let column_names = header
        .iter()
        .map(|name| name.as_str().unwrap_or_default().to_owned());
    table_rows
        .map(|cells| column_names.clone().zip(cells).collect())
        .collect()
}

/// A time tag is in UTC although it has no `Z`. The table format has a space in place of the `T`.
fn parse_start(row: &Row) -> anyhow::Result<DateTime<Utc>> {
    let time_tag = row
        .get("time_tag")
        .and_then(Value::as_str)
        .context("a row has no time_tag")?;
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
