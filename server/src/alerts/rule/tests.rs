use std::collections::HashSet;

use proptest::prelude::*;

use super::*;
use crate::test_support::{build_bins, create_seeded_config, parse_time};

const FIRST_START: &str = "2027-01-10 12:00";

/// A device that keeps its records between polls, as the database does.
struct Device {
    threshold: u8,
    recorded_levels: RecordedLevels,
}

impl Device {
    fn new(threshold: u8) -> Self {
        Self { threshold, recorded_levels: RecordedLevels::new() }
    }

    /// Polls at `offset` from `FIRST_START`. Returns the index and level of the announced bin.
    fn poll_at(&mut self, offset: TimeDelta, kp_values: &[f64]) -> Option<(usize, u8)> {
        let bins = build_bins(FIRST_START, kp_values);
        let now = parse_time(FIRST_START) + offset;
        let decision = evaluate_forecast(&bins, self.threshold, self.recorded_levels.clone(), now);
        for bin in decision.due_bins {
            self.recorded_levels.insert(bin.start, bin.level);
        }
        let announced_bin = decision.alert?.bin;
        let index = bins.iter().position(|bin| *bin == announced_bin).unwrap();
        Some((index, announced_bin.storm_level()))
    }

    fn poll_at_start(&mut self, kp_values: &[f64]) -> Option<(usize, u8)> {
        self.poll_at(TimeDelta::zero(), kp_values)
    }
}

#[test]
fn three_adjacent_bins_polled_every_five_minutes_give_one_alert() {
    let mut device = Device::new(1);
    let alerts: Vec<_> = (-30 * 60..=10 * 60)
        .step_by(5)
        .filter_map(|minutes| device.poll_at(TimeDelta::minutes(minutes), &[5.33; 3]))
        .collect();
    assert_eq!(alerts, [(0, 1)]);
}

#[test]
fn a_bin_below_the_threshold_gives_no_alert() {
    assert_eq!(Device::new(2).poll_at_start(&[5.33]), None);
}

#[test]
fn a_bin_becomes_due_24_hours_before_it_starts() {
    let mut device = Device::new(1);
    assert_eq!(device.poll_at(TimeDelta::minutes(-1441), &[5.0]), None);
    assert_eq!(device.poll_at(TimeDelta::hours(-24), &[5.0]), Some((0, 1)));
}

#[test]
fn a_bin_stays_due_until_it_has_been_over_for_an_hour() {
    let poll_once = |minutes| Device::new(1).poll_at(TimeDelta::minutes(minutes), &[5.0]);
    assert_eq!([poll_once(239), poll_once(240)], [Some((0, 1)), None]);
}

#[test]
fn a_higher_level_gives_another_alert() {
    let mut device = Device::new(1);
    device.poll_at_start(&[5.0]);
    assert_eq!(device.poll_at_start(&[5.67]), Some((0, 2)));
}

#[test]
fn a_return_to_an_announced_level_gives_no_alert() {
    let mut device = Device::new(1);
    let alerts = [6.0, 5.0, 6.33].map(|kp| device.poll_at_start(&[kp]));
    assert_eq!(alerts, [Some((0, 2)), None, None]);
}

#[test]
fn bins_six_hours_before_and_after_a_recorded_bin_are_the_same_storm() {
    let mut device = Device::new(1);
    device.poll_at_start(&[2.0, 2.0, 5.0]);
    assert_eq!(device.poll_at_start(&[5.0, 2.0, 5.0, 2.0, 5.0]), None);
}

#[test]
fn a_bin_nine_hours_after_a_recorded_bin_is_a_new_storm() {
    let mut device = Device::new(1);
    device.poll_at_start(&[5.0]);
    assert_eq!(device.poll_at_start(&[5.0, 2.0, 2.0, 5.0]), Some((3, 1)));
}

#[test]
fn one_poll_announces_the_first_bin_of_the_highest_level() {
    let kp_values = [5.0, 7.0, 6.0, 2.0, 2.0, 7.33];
    assert_eq!(Device::new(1).poll_at_start(&kp_values), Some((1, 3)));
}

#[test]
fn a_new_storm_is_announced_while_a_stronger_one_is_extended() {
    let mut device = Device::new(1);
    device.poll_at_start(&[7.0]);
    assert_eq!(device.poll_at_start(&[7.0, 7.0, 2.0, 2.0, 5.0]), Some((4, 1)));
}

#[test]
fn every_due_bin_is_recorded() {
    let mut device = Device::new(2);
    device.poll_at_start(&[5.0, 7.0, 6.0]);
    assert_eq!(Vec::from_iter(device.recorded_levels.into_values()), [3, 2]);
}

#[test]
fn an_alert_expires_an_hour_after_its_storm_ends() {
    let bins = build_bins(FIRST_START, &[7.0, 2.0, 5.0, 2.0, 2.0, 5.0]);
    let decision = evaluate_forecast(&bins, 1, RecordedLevels::new(), parse_time(FIRST_START));
    assert_eq!(decision.alert.unwrap().expires_at(), parse_time("2027-01-10 22:00"));
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn no_bin_and_level_is_announced_twice(
        polls in prop::collection::vec((1..=5_u8, prop::collection::vec(0.0..=9.0, 16)), 1..48),
    ) {
        let mut device = Device::new(1);
        let mut alerts = HashSet::new();
        for (hour, (threshold, kp_values)) in (0..).zip(polls) {
            device.threshold = threshold;
            if let Some(alert) = device.poll_at(TimeDelta::hours(hour), &kp_values) {
                prop_assert!(alerts.insert(alert));
            }
        }
    }
}
