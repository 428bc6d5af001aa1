//! The rule that gives a device one push per storm and level.

use chrono::{DateTime, TimeDelta, Utc};

use crate::database::notified_bins::RecordedLevels;
use crate::forecast::KpBin;

/// How long before its start a bin becomes due.
const LEAD_TIME: TimeDelta = TimeDelta::hours(24);
/// How long after its end a bin stays due. NOAA publishes the observed Kp only after the end.
const GRACE_PERIOD: TimeDelta = TimeDelta::hours(1);
/// Bins that start within this time of each other belong to the same storm.
const SAME_STORM_INTERVAL: TimeDelta = TimeDelta::hours(6);

pub struct Decision {
    /// The bins to record, whether or not there is an alert.
    pub due_bins: Vec<DueBin>,
    pub alert: Option<StormAlert>,
}

pub struct DueBin {
    pub start: DateTime<Utc>,
    pub level: u8,
    /// The level to restore if the push has to be retried.
    pub previous_level: Option<u8>,
}

#[derive(Clone, Copy)]
pub struct StormAlert {
    /// The first bin at the announced level.
    pub bin: KpBin,
    /// The end of the storm's last bin that reaches the device's threshold.
    pub storm_end: DateTime<Utc>,
}

impl StormAlert {
    pub fn expires_at(&self) -> DateTime<Utc> {
        self.storm_end + GRACE_PERIOD
    }
}

/// Decides what one poll does for one device. `bins` must be in time order.
///
/// A bin is due when it is in the alert window, reaches `threshold` and exceeds its recorded level.
/// It causes an alert unless its storm is already recorded at that level or higher. Of several
/// such bins, the first one at the highest level is announced.
pub fn evaluate_forecast(
    bins: &[KpBin],
    threshold: u8,
    mut recorded_levels: RecordedLevels,
    now: DateTime<Utc>,
) -> Decision {
    let mut due_bins = Vec::new();
    let mut announced_bin: Option<KpBin> = None;

    for bin in bins.iter().filter(|bin| is_in_alert_window(bin, now)) {
        let level = bin.storm_level();
        let previous_level = recorded_levels.get(&bin.start).copied();
        if level < threshold || level <= previous_level.unwrap_or(0) {
            continue;
        }

        let is_storm_recorded = recorded_levels
            .range(bin.start - SAME_STORM_INTERVAL..=bin.start + SAME_STORM_INTERVAL)
            .any(|(_, recorded_level)| *recorded_level >= level);
        if !is_storm_recorded && announced_bin.is_none_or(|other| level > other.storm_level()) {
            announced_bin = Some(*bin);
        }
        recorded_levels.insert(bin.start, level);
        due_bins.push(DueBin { start: bin.start, level, previous_level });
    }

    let alert = announced_bin
        .map(|bin| StormAlert { bin, storm_end: find_storm_end(bins, bin, threshold) });
    Decision { due_bins, alert }
}

/// No device with a higher threshold can have a due bin. Returns 0 when there is no storm.
pub fn find_highest_level(bins: &[KpBin], now: DateTime<Utc>) -> u8 {
    bins.iter()
        .filter(|bin| is_in_alert_window(bin, now))
        .map(KpBin::storm_level)
        .max()
        .unwrap_or(0)
}

fn is_in_alert_window(bin: &KpBin, now: DateTime<Utc>) -> bool {
    bin.start <= now + LEAD_TIME && now < bin.end() + GRACE_PERIOD
}

fn find_storm_end(bins: &[KpBin], first_bin: KpBin, threshold: u8) -> DateTime<Utc> {
    let mut last_bin = first_bin;
    for bin in bins.iter().filter(|bin| bin.start > first_bin.start) {
        if bin.storm_level() >= threshold && bin.start - last_bin.start <= SAME_STORM_INTERVAL {
            last_bin = *bin;
        }
    }
    last_bin.end()
}

#[cfg(test)]
mod tests;
