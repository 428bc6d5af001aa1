//! Prefix search in the name index.

use super::normalization::normalize_words;
use super::ranking::{EXACT_MATCH_BONUS, WHOLE_QUERY_BONUS};
use super::{Area, Gazetteer, NameEntry, Place};

const MAX_RESULT_COUNT: usize = 10;

impl Gazetteer {
    /// Returns the best matches first. A query is the start of a name, optionally followed by a
    /// region or country. Punctuation is ignored, so every word boundary is tried as the separator.
    /// A query that matches no name is tried as a region or country alone, such as `svalbard`.
    pub fn search_places(&self, query: &str) -> Vec<Place> {
        let words = normalize_words(query);
        let mut best_matches = BestMatches::default();
        for name_word_count in 1..=words.len() {
            let (name_words, area_words) = words.split_at(name_word_count);
            self.collect_matches(&name_words.concat(), area_words, &mut best_matches);
        }
        if best_matches.0.is_empty() && !words.is_empty() {
            self.collect_matches("", &words, &mut best_matches);
        }
        best_matches.0.iter().map(|best_match| self.get_place(best_match.place_index)).collect()
    }

    fn collect_matches(&self, prefix: &str, area_words: &[String], best_matches: &mut BestMatches) {
        let entries = self.find_entries(prefix);
        if entries.is_empty() {
            return;
        }
        let is_area_matched: Vec<bool> =
            self.areas.iter().map(|area| area.matches_words(area_words)).collect();
        if !is_area_matched.contains(&true) {
            return;
        }
        let query_bonus = if area_words.is_empty() { WHOLE_QUERY_BONUS } else { 0 };

        for entry in entries {
            let match_bonus = if entry.key.len() == prefix.len() { EXACT_MATCH_BONUS } else { 0 };
            let score = entry.score + query_bonus + match_bonus;
            let place = &self.places[entry.place_index as usize];
            if best_matches.accepts_score(score) && is_area_matched[place.area_index as usize] {
                best_matches.insert(Match { place_index: entry.place_index, score });
            }
        }
    }

    fn find_entries(&self, prefix: &str) -> &[NameEntry] {
        let start_index = self.names.partition_point(|entry| &*entry.key < prefix);
        let entries = &self.names[start_index..];
        &entries[..entries.partition_point(|entry| entry.key.starts_with(prefix))]
    }
}

impl Area {
    fn matches_words(&self, prefixes: &[String]) -> bool {
        prefixes.iter().all(|prefix| self.words.iter().any(|word| word.starts_with(prefix)))
    }
}

struct Match {
    place_index: u32,
    score: u8,
}

/// At most `MAX_RESULT_COUNT` distinct places, in order of descending score.
#[derive(Default)]
struct BestMatches(Vec<Match>);

impl BestMatches {
    fn accepts_score(&self, score: u8) -> bool {
        self.0.get(MAX_RESULT_COUNT - 1).is_none_or(|last_match| score > last_match.score)
    }

    /// A place that matches by several names keeps its highest score.
    fn insert(&mut self, new_match: Match) {
        let is_same_place = |other: &Match| other.place_index == new_match.place_index;
        let index = self.0.partition_point(|other| other.score >= new_match.score);
        if self.0[..index].iter().any(is_same_place) {
            return;
        }
        self.0.retain(|other| !is_same_place(other));
        self.0.insert(index, new_match);
        self.0.truncate(MAX_RESULT_COUNT);
    }
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use proptest::prelude::*;

    use super::*;
    use crate::gazetteer::SourcePlace;
    use crate::test_support::create_seeded_config;

    fn build_place(name: &str, population: u32, lat: f64) -> SourcePlace {
        SourcePlace { name: name.to_owned(), population, lat, ..SourcePlace::default() }
    }

    fn search_names(sources: [SourcePlace; 2], query: &str) -> Vec<String> {
        let places = Gazetteer::from_iter(sources).search_places(query);
        places.into_iter().map(|place| place.name).collect()
    }

    #[test]
    fn a_larger_place_ranks_first() {
        let places = [build_place("Norda", 1000, 40.0), build_place("Nordb", 5000, 40.0)];
        assert_eq!(search_names(places, "nor"), ["Nordb", "Norda"]);
    }

    #[test]
    fn a_high_latitude_in_either_hemisphere_outranks_a_larger_place() {
        for lat in [55.0, -55.0] {
            let places = [build_place("Norda", 5000, 30.0), build_place("Nordb", 1000, lat)];
            assert_eq!(search_names(places, "nor"), ["Nordb", "Norda"]);
        }
    }

    #[test]
    fn a_whole_name_outranks_a_prefix_of_a_larger_place() {
        let places = [build_place("Nordby", 50_000, 60.0), build_place("Nord", 1000, 60.0)];
        assert_eq!(search_names(places, "nord"), ["Nord", "Nordby"]);
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn results_are_up_to_ten_distinct_places_that_a_linear_scan_finds(
            names in prop::collection::vec(("[ab]{1,4}", "[ab]{1,4}"), 0..40),
            query in "[ab]{1,4}",
        ) {
            let gazetteer = Gazetteer::from_iter(names.iter().map(|(name, alias)| SourcePlace {
                alternate_names: vec![alias.clone()],
                ..build_place(name, 0, 0.0)
            }));
            let expected_ids: HashSet<u32> = (0..)
                .zip(&names)
                .filter(|(_, (name, alias))| name.starts_with(&query) || alias.starts_with(&query))
                .map(|(id, _)| id)
                .collect();

            let places = gazetteer.search_places(&query);

            let ids: HashSet<u32> = places.iter().map(|place| place.id).collect();
            prop_assert!(ids.is_subset(&expected_ids));
            prop_assert_eq!([places.len(), ids.len()], [expected_ids.len().min(10); 2]);
        }
    }
}
