//! Writes the fixed-width lines of a two-line element set, digit for digit as CelesTrak does.

use anyhow::{Context, ensure};
use chrono::{Datelike, DurationRound, NaiveDateTime, NaiveTime, TimeDelta};

use super::omm::Omm;

const LINE_LENGTH_WITHOUT_CHECKSUM: usize = 68;
/// The first character of an Alpha-5 catalogue number counts ten thousands. I and O are not used.
const ALPHA5_DIGITS: &str = "0123456789ABCDEFGHJKLMNPQRSTUVWXYZ";
/// One unit of the epoch's last digit, 10⁻⁸ days.
const EPOCH_RESOLUTION: TimeDelta = TimeDelta::microseconds(864);

pub fn format_line1(omm: &Omm) -> anyhow::Result<String> {
    let designator = omm.object_id.as_deref().and_then(format_designator);
    append_checksum(format!(
        "1 {}{} {:<8} {} {} {} {} {} {:>4}",
        format_catalog_number(omm.norad_cat_id)?,
        omm.classification_type,
        designator.unwrap_or_default(),
        format_epoch(omm.epoch)?,
        format_signed_fraction(omm.mean_motion_dot),
        format_exponential(omm.mean_motion_ddot)?,
        format_exponential(omm.bstar)?,
        omm.ephemeris_type,
        omm.element_set_no % 10_000,
    ))
}

pub fn format_line2(omm: &Omm) -> anyhow::Result<String> {
    let mean_motion = omm.mean_motion;
    ensure!(mean_motion > 0.0, "MEAN_MOTION {mean_motion} is not positive");
    append_checksum(format!(
        "2 {} {:8.4} {:8.4} {} {:8.4} {:8.4} {:11.8}{:>5}",
        format_catalog_number(omm.norad_cat_id)?,
        omm.inclination,
        omm.ra_of_asc_node,
        format_eccentricity(omm.eccentricity)?,
        omm.arg_of_pericenter,
        omm.mean_anomaly,
        mean_motion,
        omm.rev_at_epoch % 100_000,
    ))
}

/// No field is written shorter than its columns, so the length check detects any overflow.
fn append_checksum(line: String) -> anyhow::Result<String> {
    ensure!(
        line.is_ascii() && line.len() == LINE_LENGTH_WITHOUT_CHECKSUM,
        "a field does not fit its columns in {line:?}"
    );
    let digit_sum: u32 = line
        .chars()
        .filter_map(|character| match character {
            '-' => Some(1),
            _ => character.to_digit(10),
        })
        .sum();
    Ok(format!("{line}{}", digit_sum % 10))
}

fn format_catalog_number(number: u32) -> anyhow::Result<String> {
    let first_character = ALPHA5_DIGITS
        .chars()
        .nth(number as usize / 10_000)
        .with_context(|| format!("NORAD_CAT_ID {number} exceeds the Alpha-5 range"))?;
    Ok(format!("{first_character}{:04}", number % 10_000))
}

/// `1998-067A` becomes `98067A`.
fn format_designator(object_id: &str) -> Option<String> {
    let (year, launch_and_piece) = object_id.split_once('-')?;
    Some(format!("{}{launch_and_piece}", year.get(2..)?))
}

/// The two-digit year, then the day of the year with eight decimals.
fn format_epoch(epoch: NaiveDateTime) -> anyhow::Result<String> {
    // Rounding first carries the last instant of a year into the next year.
    let epoch = epoch.duration_round(EPOCH_RESOLUTION)?;
    let year = epoch.year();
    ensure!((1957..=2056).contains(&year), "EPOCH year {year} is outside 1957 to 2056");
    let day_fraction = (epoch.time() - NaiveTime::MIN).as_seconds_f64() / 86_400.0;
    let day_of_year = f64::from(epoch.ordinal()) + day_fraction;
    Ok(format!("{:02}{day_of_year:012.8}", year % 100))
}

/// Seven decimals without `0.`. CelesTrak truncates the eighth decimal of the OMM value.
fn format_eccentricity(eccentricity: f64) -> anyhow::Result<String> {
    ensure!((0.0..1.0).contains(&eccentricity), "ECCENTRICITY {eccentricity} is outside [0, 1)");
    Ok(format!("{:07}", (eccentricity * 1e8).round() as u32 / 10))
}

/// −0.00000167 becomes `-.00000167`.
fn format_signed_fraction(value: f64) -> String {
    let magnitude = format!("{:.8}", value.abs());
    format!("{}{}", format_sign(value), magnitude.trim_start_matches('0'))
}

/// Five digits after an implied `0.`, then a one-digit exponent: 0.00015272 becomes ` 15272-3`.
fn format_exponential(value: f64) -> anyhow::Result<String> {
    if value.abs() < 1e-10 {
        return Ok(" 00000+0".to_owned());
    }
    let scientific = format!("{:.4e}", value.abs()).replace('.', "");
    let (digits, exponent) =
        scientific.split_once('e').with_context(|| format!("{value} is not finite"))?;
    let exponent = exponent.parse::<i32>()? + 1;
    Ok(format!("{}{digits}{exponent:+}", format_sign(value)))
}

fn format_sign(value: f64) -> char {
    if value < 0.0 { '-' } else { ' ' }
}
