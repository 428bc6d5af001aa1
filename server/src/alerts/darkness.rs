//! Darkness and local time at a station.

use chrono::{DateTime, TimeDelta, Timelike, Utc};
use solar_positioning::{Location, SolarPositions};

use crate::forecast::KpBin;
use crate::registration::StationPosition;

/// The end of civil twilight. With the Sun above it, the app gives no chance of aurora either.
const DARK_SUN_ELEVATION_DEG: f64 = -6.0;
const SAMPLE_INTERVAL: TimeDelta = TimeDelta::minutes(30);
/// Terrestrial Time minus UT1. An error of a minute moves the Sun by less than 0.001°.
const DELTA_T_SECONDS: f64 = 69.0;
const SECONDS_PER_DEGREE_OF_LONGITUDE: f64 = 240.0;

/// Whether it is dark at `station` for any part of `bin`.
pub fn is_dark_during(station: StationPosition, bin: KpBin) -> bool {
    (0..)
        .map(|sample_index| bin.start + SAMPLE_INTERVAL * sample_index)
        .take_while(|time| *time <= bin.end())
        .any(|time| is_dark_at(station, time))
}

/// The hour, 0 to 23, in mean solar time. The server does not know a station's time zone.
pub fn get_mean_solar_hour(station: StationPosition, time: DateTime<Utc>) -> u32 {
    let offset_seconds = (station.lon * SECONDS_PER_DEGREE_OF_LONGITUDE).round() as i64;
    (time + TimeDelta::seconds(offset_seconds)).hour()
}

/// Returns `false` outside the years 2010 to 2110, where the solar model is undefined.
fn is_dark_at(station: StationPosition, time: DateTime<Utc>) -> bool {
    let location = Location { latitude: station.lat, longitude: station.lon };
    SolarPositions::grena3()
        .at(&time, location, 0.0, DELTA_T_SECONDS, None)
        .is_ok_and(|sun| sun.elevation_angle() <= DARK_SUN_ELEVATION_DEG)
}
