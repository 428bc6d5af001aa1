//! The Kp forecast from NOAA's Space Weather Prediction Center.

mod kp_product;
mod outlook;
mod poller;

use chrono::{DateTime, TimeDelta, Utc};

pub use self::poller::ForecastPoller;

const BIN_DURATION: TimeDelta = TimeDelta::hours(3);
/// A third is written with two decimals, as 4.66 or 4.67.
const KP_TOLERANCE: f64 = 0.01;

/// The planetary K index of one three-hour interval.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct KpBin {
    pub start: DateTime<Utc>,
    pub kp: f64,
}

impl KpBin {
    /// Returns `None` when `kp` is NaN or outside 0 to 9: such a value is missing, never 0.
    fn from_reported_kp(start: DateTime<Utc>, kp: f64) -> Option<Self> {
        (0.0..=9.0).contains(&kp).then_some(Self { start, kp })
    }

    pub fn end(&self) -> DateTime<Utc> {
        self.start + BIN_DURATION
    }

    /// The level on NOAA's G scale, or 0 below G1. Kp comes in thirds, and G1 to G4 each start one
    /// third below their integer: G1 at 5− (4.67).
    pub fn storm_level(&self) -> u8 {
        match ((self.kp + KP_TOLERANCE) * 3.0) as u8 {
            ..=13 => 0,
            14..=16 => 1,
            17..=19 => 2,
            20..=22 => 3,
            23..=26 => 4,
            27.. => 5,
        }
    }
}

#[cfg(test)]
mod tests {
    use crate::test_support::build_bins;

    #[test]
    fn storm_levels_follow_the_noaa_scale() {
        let kp_values = [0.0, 4.33, 4.67, 5.33, 5.67, 6.33, 6.67, 7.33, 7.67, 8.67, 9.0];
        let bins = build_bins("2027-01-10 00:00", &kp_values);
        let levels: Vec<_> = bins.iter().map(|bin| bin.storm_level()).collect();
        assert_eq!(levels, [0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5]);
    }

    #[test]
    fn kp_between_thirds_does_not_reach_the_next_level() {
        let bins = build_bins("2027-01-10 00:00", &[4.5, 8.9]);
        assert_eq!([bins[0].storm_level(), bins[1].storm_level()], [0, 4]);
    }
}
