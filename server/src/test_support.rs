//! Helpers for the unit tests.

use chrono::{DateTime, NaiveDateTime, TimeDelta, Utc};
use proptest::test_runner::{Config, RngSeed};

use crate::forecast::KpBin;

/// Parses a UTC time such as `2027-01-10 18:00`.
pub fn parse_time(text: &str) -> DateTime<Utc> {
    NaiveDateTime::parse_from_str(text, "%F %R").unwrap().and_utc()
}

/// Builds adjacent bins, the first of which starts at `first_start`.
pub fn build_bins(first_start: &str, kp_values: &[f64]) -> Vec<KpBin> {
    (0..)
        .zip(kp_values)
        .map(|(index, &kp)| KpBin {
            start: parse_time(first_start) + TimeDelta::hours(3 * index),
            kp,
        })
        .collect()
}

/// The seed is fixed, so a property test checks the same cases on every run.
pub fn create_seeded_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(69), failure_persistence: None, ..Config::default() }
}
