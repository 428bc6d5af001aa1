use super::*;
use crate::test_support::{build_bins, parse_time};

const TROMSO: StationPosition = StationPosition { lat: 69.6, lon: 19.0 };
/// Mean solar time here is UTC − 10 h.
const ALASKA: StationPosition = StationPosition { lat: 61.2, lon: -150.0 };

/// Composes the message for a storm of one bin at Kp 5.67.
fn compose_for_bin(start: &str, stations: &[StationPosition], now: &str) -> PushMessage {
    let bin = build_bins(start, &[5.67])[0];
    let storm_end = bin.end();
    compose_message(StormAlert { bin, storm_end }, stations, parse_time(now))
}

#[test]
fn a_future_bin_has_the_level_and_both_times() {
    let message = compose_for_bin("2027-01-10 18:00", &[], "2027-01-10 13:10");
    assert_eq!(message.title, "G2 storm forecast");
    assert_eq!(message.body, "Kp 5.67 expected in 5 hours (10 Jan 18:00–21:00 UTC).");
}

#[test]
fn a_bin_that_has_started_is_expected_now() {
    let message = compose_for_bin("2027-01-10 18:00", &[], "2027-01-10 18:00");
    assert_eq!(message.title, "G2 storm expected now");
    assert_eq!(message.body, "Kp 5.67 expected now (10 Jan 18:00–21:00 UTC).");
}

#[test]
fn a_bin_that_has_ended_is_observed() {
    let message = compose_for_bin("2027-01-10 18:00", &[], "2027-01-10 21:20");
    assert_eq!(message.title, "G2 storm observed");
    assert_eq!(message.body, "Kp 5.67 observed until 20 minutes ago (10 Jan 18:00–21:00 UTC).");
}

#[test]
fn durations_are_rounded_to_minutes_or_hours() {
    let texts = [0, 59, 60, 90].map(|minutes| format_duration(TimeDelta::minutes(minutes)));
    assert_eq!(texts, ["1 minute", "59 minutes", "1 hour", "2 hours"]);
}

#[test]
fn a_storm_of_several_bins_has_its_end_time() {
    let alert = StormAlert {
        bin: build_bins("2027-01-10 18:00", &[5.67])[0],
        storm_end: parse_time("2027-01-11 03:00"),
    };
    let body = compose_message(alert, &[], alert.bin.start).body;
    assert!(body.ends_with("The storm may last until 11 Jan 03:00 UTC."), "{body}");
}

#[test]
fn the_text_counts_the_dark_stations() {
    let cases: [(&str, &[StationPosition], &str); 4] = [
        ("2027-01-10 21:00", &[TROMSO], "Dark at your station then."),
        ("2027-06-21 21:00", &[TROMSO], "Too bright at your station then."),
        ("2027-01-10 03:00", &[TROMSO, ALASKA], "Dark at your stations then."),
        ("2027-01-10 21:00", &[TROMSO, ALASKA], "Dark at 1 of your 2 stations then."),
    ];
    for (start, stations, expected_sentence) in cases {
        let body = compose_for_bin(start, stations, start).body;
        assert!(body.ends_with(expected_sentence), "{body}");
    }
}

#[test]
fn a_bin_that_starts_before_sunset_and_ends_after_dusk_is_dark() {
    // At the equinox the Sun sets in Tromsø at about 17:00 UTC, and civil twilight lasts an hour.
    let body = compose_for_bin("2027-03-20 16:00", &[TROMSO], "2027-03-20 12:00").body;
    assert!(body.ends_with("Dark at your station then."), "{body}");
}

#[test]
fn a_bin_that_is_dark_at_any_station_is_urgent_from_three_hours_before() {
    let urgencies = ["2027-01-10 17:59", "2027-01-10 18:00", "2027-01-10 23:00"]
        .map(|now| compose_for_bin("2027-01-10 21:00", &[ALASKA, TROMSO], now).urgency);
    assert_eq!(urgencies, [Urgency::Silent, Urgency::Urgent, Urgency::Urgent]);
}

#[test]
fn a_current_storm_under_the_midnight_sun_is_silent() {
    let message = compose_for_bin("2027-06-21 21:00", &[TROMSO], "2027-06-21 22:00");
    assert_eq!(message.urgency, Urgency::Silent);
}

#[test]
fn a_distant_storm_is_silent_from_21_to_8_solar_time_at_the_first_station() {
    let cases = [
        ("2027-01-10 06:59", Urgency::Normal),
        ("2027-01-10 07:00", Urgency::Silent),
        ("2027-01-10 17:59", Urgency::Silent),
        ("2027-01-10 18:00", Urgency::Normal),
    ];
    for (now, expected_urgency) in cases {
        let message = compose_for_bin("2027-01-11 03:00", &[ALASKA, TROMSO], now);
        assert_eq!(message.urgency, expected_urgency, "{now}");
    }
}

#[test]
fn a_device_without_stations_gets_the_normal_sound() {
    let message = compose_for_bin("2027-01-10 21:00", &[], "2027-01-10 23:00");
    assert_eq!(message.urgency, Urgency::Normal);
}
