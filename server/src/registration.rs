//! What the server knows about a device that receives storm alerts.

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::push::PushAddress;

#[derive(Clone)]
pub struct Registration {
    /// The device's credential. It is never logged or returned.
    pub device_id: Uuid,
    pub address: PushAddress,
    /// The lowest storm level that causes an alert, 1 to 5.
    pub threshold: u8,
    pub stations: Vec<StationPosition>,
}

/// The position of a ground station, in degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
pub struct StationPosition {
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
}

impl StationPosition {
    /// Rounds to 0.1°, which is enough to compute darkness and too coarse to locate a home.
    pub fn round_coordinates(self) -> Self {
        let round_to_tenth = |degrees: f64| (degrees * 10.0).round() / 10.0;
        Self { lat: round_to_tenth(self.lat), lon: round_to_tenth(self.lon) }
    }
}
