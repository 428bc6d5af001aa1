//! Parser for the Kp table in the `3-day-forecast.txt` bulletin.

use std::sync::LazyLock;

use anyhow::{Context, ensure};
use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use regex::Regex;

use super::KpBin;

const ROW_COUNT: usize = 8;
const DAY_COUNT: usize = 3;

/// `:Issued: 2026 Oct 15 1230 UTC`
static ISSUE_DATE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("Issued: *([0-9]{4} +[A-Za-z]{3} +[0-9]{1,2}) ").expect("the pattern is valid")
});

/// `00-03UT       0.33         5.00 (G1)    2.67`. The line feed shows that the row is complete.
static TABLE_ROW: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?m)^ *([0-9]{2})-[0-9]{2}UT (.*)\n").expect("the pattern is valid")
});

/// Returns the bins of the Kp table in time order. A cell that is not a Kp value is left out.
pub fn parse_outlook(text: &str) -> anyhow::Result<Vec<KpBin>> {
    // The column headings have no year, so the dates are derived from the issue date.
    let first_day_start = parse_issue_date(text)?;
    let rows: Vec<_> = TABLE_ROW.captures_iter(text).collect();
    let row_count = rows.len();
    ensure!(
        row_count == ROW_COUNT,
        "Kp table has {row_count} rows, expected {ROW_COUNT}"
    );

    let mut bins = Vec::new();
    for row in rows {
        let (_, [start_hour, cell_text]) = row.extract();
        let row_start = first_day_start + TimeDelta::hours(start_hour.parse()?);
        let cells: Vec<_> = cell_text
            .split_whitespace()
            .filter(|word| !word.starts_with('('))
            .collect();
        let cell_count = cells.len();
        ensure!(
            cell_count == DAY_COUNT,
            "Kp table row {start_hour} has {cell_count} cells, expected {DAY_COUNT}"
        );

        for (day_index, cell) in (0..).zip(cells) {
            let start = row_start + TimeDelta::days(day_index);
            let kp = cell.parse().ok();
            bins.extend(kp.and_then(|kp| KpBin::from_reported_kp(start, kp)));
        }
    }
    ensure!(!bins.is_empty(), "Kp table has no valid cell");
    bins.sort_by_key(|bin| bin.start);
    Ok(bins)
}

fn parse_issue_date(text: &str) -> anyhow::Result<DateTime<Utc>> {
    let captures = ISSUE_DATE.captures(text).context("no `Issued:` line")?;
    let date_text = &captures[1];
    let date = NaiveDate::parse_from_str(date_text, "%Y %b %d")
        .with_context(|| format!("invalid issue date {date_text:?}"))?;
    Ok(date.and_time(NaiveTime::MIN).and_utc())
}
