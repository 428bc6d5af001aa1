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
    ensure!(row_count == ROW_COUNT, "Kp table has {row_count} rows, expected {ROW_COUNT}");

    let mut bins = Vec::new();
    for row in rows {
        let (_, [start_hour, cell_text]) = row.extract();
        let row_start = first_day_start + TimeDelta::hours(start_hour.parse()?);
        let cells: Vec<_> =
            cell_text.split_whitespace().filter(|word| !word.starts_with('(')).collect();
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

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::{build_bins, create_seeded_config, parse_time};

    /// Ends with the table's last line feed. `kp_values` holds 24 values in time order.
    fn format_bulletin(kp_values: &[f64]) -> String {
        let mut text = ":Product: 3-Day Forecast\n:Issued: 2026 Dec 31 1230 UTC\n\n\
            NOAA Kp index breakdown Dec 31-Jan 02 2027\n\n   Dec 31   Jan 01   Jan 02\n"
            .to_owned();
        for row_index in 0..8 {
            text += &format!("{:02}-{:02}UT", row_index * 3, (row_index * 3 + 3) % 24);
            for kp in kp_values.iter().skip(row_index).step_by(8) {
                let label = if *kp >= 4.67 { "(G1)" } else { "" };
                text += &format!("    {kp:.2} {label:4}");
            }
            text += "\n";
        }
        text
    }

    fn generate_kp_values() -> impl Strategy<Value = Vec<f64>> {
        prop::collection::vec((0..=900).prop_map(|value| f64::from(value) / 100.0), 24)
    }

    #[test]
    fn columns_continue_into_the_next_year() {
        let bins = parse_outlook(&format_bulletin(&[2.0; 24])).unwrap();
        assert_eq!(bins[23].start, parse_time("2027-01-02 21:00"));
    }

    #[test]
    fn crlf_line_endings_give_the_same_bins() {
        let text = format_bulletin(&[5.0; 24]).replace('\n', "\r\n");
        assert_eq!(parse_outlook(&text).unwrap(), build_bins("2026-12-31 00:00", &[5.0; 24]));
    }

    #[test]
    fn a_mistyped_cell_is_left_out() {
        let text = format_bulletin(&[2.0; 24]).replacen("2.00", "2.OO", 1);
        assert_eq!(parse_outlook(&text).unwrap(), build_bins("2026-12-31 03:00", &[2.0; 23]));
    }

    #[test]
    fn a_row_with_a_missing_cell_is_an_error() {
        let text = format_bulletin(&[2.0; 24]).replacen("2.00", "", 1);
        let error = parse_outlook(&text).unwrap_err();
        assert_eq!(error.to_string(), "Kp table row 00 has 2 cells, expected 3");
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn the_table_round_trips(kp_values in generate_kp_values()) {
            let bins = parse_outlook(&format_bulletin(&kp_values)).unwrap();
            prop_assert_eq!(bins, build_bins("2026-12-31 00:00", &kp_values));
        }

        #[test]
        fn a_truncated_table_is_an_error(values in generate_kp_values(), end: prop::sample::Index) {
            let text = format_bulletin(&values);
            prop_assert!(parse_outlook(&text[..end.index(text.len())]).is_err());
        }

        #[test]
        fn a_corrupted_bulletin_gives_no_kp_outside_the_scale(
            kp_values in generate_kp_values(),
            position: prop::sample::Index,
            insertion in "[-0-9e( \n]{1,3}|.",
        ) {
            let mut text = format_bulletin(&kp_values);
            text.insert_str(position.index(text.len()), &insertion);
            let bins = parse_outlook(&text).unwrap_or_default();
            prop_assert!(bins.iter().all(|bin| (0.0..=9.0).contains(&bin.kp)));
        }
    }
}
