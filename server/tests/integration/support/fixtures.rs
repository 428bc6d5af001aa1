//! Builders for devices, forecasts and element sets.

use chrono::{DateTime, TimeDelta, Utc};
use ovalis_server::forecast::KpBin;
use serde_json::{Value, json};
use uuid::Uuid;

/// A device with threshold G1 and one station in Tromsø. Equal indexes give equal ids and tokens.
#[derive(Clone)]
pub struct TestDevice {
    pub id: String,
    pub body: Value,
}

impl TestDevice {
    pub fn new_ios(index: usize) -> Self {
        let value = format!("abcdef{index:058x}");
        Self::new(
            index,
            json!({ "platform": "ios", "value": value, "apnsEnvironment": "production" }),
        )
    }

    pub fn new_android(index: usize) -> Self {
        let value = format!("instance-{index}:APA91b_token");
        Self::new(index, json!({ "platform": "android", "value": value }))
    }

    /// An iOS device for an even index, and an Android device for an odd one.
    pub fn new_alternating(index: usize) -> Self {
        if index.is_multiple_of(2) { Self::new_ios(index) } else { Self::new_android(index) }
    }

    fn new(index: usize, token: Value) -> Self {
        let stations = json!([{ "lat": 69.6, "lon": 18.9 }]);
        Self {
            id: Uuid::from_u64_pair(0x0123_4567_89ab_cdef, index as u64).to_string(),
            body: json!({ "token": token, "threshold": 1, "stations": stations }),
        }
    }

    /// Replaces the value at a JSON pointer into the request body.
    pub fn with_field(mut self, pointer: &str, value: impl Into<Value>) -> Self {
        *self.body.pointer_mut(pointer).unwrap() = value.into();
        self
    }

    pub fn token(&self) -> &str {
        self.body["token"]["value"].as_str().unwrap()
    }
}

/// The time on the clock of the in-process tests, which starts at 2027-01-10 12:00 UTC.
pub fn get_test_time(elapsed_minutes: i64) -> DateTime<Utc> {
    let start: DateTime<Utc> = "2027-01-10T12:00:00Z".parse().unwrap();
    start + TimeDelta::minutes(elapsed_minutes)
}

/// A bin that starts `start_hour` hours after the test clock starts.
pub fn build_bin(start_hour: i64, kp: f64) -> KpBin {
    let start = get_test_time(start_hour * 60);
    KpBin { start, kp }
}

pub fn format_kp_forecast(bins: &[KpBin]) -> String {
    let rows = bins.iter().map(
        |bin| json!({ "time_tag": bin.start.naive_utc(), "kp": bin.kp, "observed": "predicted" }),
    );
    Value::from_iter(rows).to_string()
}

/// A bulletin issued on the first day of the test clock, with the same Kp in every cell.
pub fn format_outlook(kp: f64) -> String {
    let mut text = ":Issued: 2027 Jan 10 0030 UTC\n".to_owned();
    for hour in (0..24).step_by(3) {
        text += &format!("{hour:02}-{:02}UT  {kp}  {kp}  {kp}\n", (hour + 3) % 24);
    }
    text
}

pub fn build_omm_record(norad_id: u32, epoch: &str) -> Value {
    json!({
        "OBJECT_NAME": format!("SATELLITE {norad_id}"), "OBJECT_ID": "2026-001A",
        "NORAD_CAT_ID": norad_id, "CLASSIFICATION_TYPE": "U", "EPOCH": epoch,
        "MEAN_MOTION": 15.5, "MEAN_MOTION_DOT": 0.0001, "MEAN_MOTION_DDOT": 0,
        "ECCENTRICITY": 0.0005, "INCLINATION": 51.6, "RA_OF_ASC_NODE": 200,
        "ARG_OF_PERICENTER": 150, "MEAN_ANOMALY": 10, "BSTAR": 0.0002,
        "EPHEMERIS_TYPE": 0, "ELEMENT_SET_NO": 999, "REV_AT_EPOCH": 1000,
    })
}
