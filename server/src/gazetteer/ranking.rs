//! Search scores. Ten points equal a tenfold population.

/// Added when the query is a whole name instead of a prefix.
pub const EXACT_MATCH_BONUS: u8 = 25;
/// Added when the name takes up the whole query, so that `san f` finds San Francisco before a
/// San in France.
pub const WHOLE_QUERY_BONUS: u8 = 15;
/// Added for the displayed name over an alternate name.
pub const PRIMARY_NAME_BONUS: u8 = 20;

/// Smaller and unknown populations count as this one.
const MIN_POPULATION: u32 = 500;
/// Each degree of latitude beyond this adds one point, up to `MAX_LATITUDE_BONUS`.
const LATITUDE_BONUS_START_DEG: f64 = 45.0;
const MAX_LATITUDE_BONUS: f64 = 20.0;

/// Favours high latitudes, so that Churchill in Manitoba ranks above the larger ones in Australia.
pub fn compute_place_score(population: u32, lat: f64) -> u8 {
    let population_score = 10.0 * f64::from(population.max(MIN_POPULATION)).log10();
    let latitude_bonus = (lat.abs() - LATITUDE_BONUS_START_DEG).clamp(0.0, MAX_LATITUDE_BONUS);
    (population_score + latitude_bonus).round() as u8
}
