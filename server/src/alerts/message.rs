//! The text and the urgency of a storm alert.

use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};

use super::darkness::{get_mean_solar_hour, is_dark_during};
use super::rule::StormAlert;
use crate::forecast::KpBin;
use crate::push::{PushData, PushMessage, Urgency};
use crate::registration::StationPosition;

const URGENT_LEAD_TIME: TimeDelta = TimeDelta::hours(3);
/// The mean solar hours in which an alert that is not urgent may play a sound.
const AUDIBLE_HOURS: Range<u32> = 8..21;
const UTC_TIME_FORMAT: &str = "%-d %b %H:%M";

pub fn compose_message(
    alert: StormAlert,
    stations: &[StationPosition],
    now: DateTime<Utc>,
) -> PushMessage {
    let bin = alert.bin;
    let dark_count = stations.iter().filter(|station| is_dark_during(**station, bin)).count();

    let mut sentences = vec![describe_bin(bin, now)];
    if !stations.is_empty() {
        sentences.push(describe_darkness(dark_count, stations.len()));
    }
    // The storm's later bins get no push of their own, and they may be the ones after dark.
    if alert.storm_end > bin.end() {
        let storm_end = alert.storm_end.format(UTC_TIME_FORMAT);
        sentences.push(format!("The storm may last until {storm_end} UTC."));
    }

    PushMessage {
        title: format_title(bin, now),
        body: sentences.join(" "),
        data: PushData { level: bin.storm_level(), bin_start_utc: bin.start },
        urgency: select_urgency(bin, dark_count, stations.first().copied(), now),
        created_at: now,
        expires_at: alert.expires_at(),
    }
}

fn select_urgency(
    bin: KpBin,
    dark_count: usize,
    first_station: Option<StationPosition>,
    now: DateTime<Utc>,
) -> Urgency {
    let local_hour = first_station.map(|station| get_mean_solar_hour(station, now));
    if dark_count > 0 && bin.start <= now + URGENT_LEAD_TIME {
        Urgency::Urgent
    } else if local_hour.is_some_and(|hour| !AUDIBLE_HOURS.contains(&hour)) {
        Urgency::Silent
    } else {
        Urgency::Normal
    }
}

enum BinPhase {
    Upcoming,
    Current,
    Ended,
}

fn get_phase(bin: KpBin, now: DateTime<Utc>) -> BinPhase {
    if now < bin.start {
        BinPhase::Upcoming
    } else if now < bin.end() {
        BinPhase::Current
    } else {
        BinPhase::Ended
    }
}

fn format_title(bin: KpBin, now: DateTime<Utc>) -> String {
    let status = match get_phase(bin, now) {
        BinPhase::Upcoming => "forecast",
        BinPhase::Current => "expected now",
        BinPhase::Ended => "observed",
    };
    format!("G{} storm {status}", bin.storm_level())
}

fn describe_bin(bin: KpBin, now: DateTime<Utc>) -> String {
    let relative_time = match get_phase(bin, now) {
        BinPhase::Upcoming => format!("expected in {}", format_duration(bin.start - now)),
        BinPhase::Current => "expected now".to_owned(),
        BinPhase::Ended => format!("observed until {} ago", format_duration(now - bin.end())),
    };
    let start = bin.start.format(UTC_TIME_FORMAT);
    let end = bin.end().format("%H:%M");
    format!("Kp {:.2} {relative_time} ({start}–{end} UTC).", bin.kp)
}

fn describe_darkness(dark_count: usize, station_count: usize) -> String {
    let stations = if station_count == 1 { "your station" } else { "your stations" };
    if dark_count == 0 {
        format!("Too bright at {stations} then.")
    } else if dark_count == station_count {
        format!("Dark at {stations} then.")
    } else {
        format!("Dark at {dark_count} of your {station_count} stations then.")
    }
}

/// Minutes below one hour, and the nearest number of hours from there on.
fn format_duration(duration: TimeDelta) -> String {
    let (count, unit) = match duration.num_minutes() {
        minutes @ ..60 => (minutes.max(1), "minute"),
        minutes => ((minutes + 30) / 60, "hour"),
    };
    let plural_suffix = if count == 1 { "" } else { "s" };
    format!("{count} {unit}{plural_suffix}")
}

#[cfg(test)]
mod tests;
