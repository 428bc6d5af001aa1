//! Prefix search in the name index.

use super::normalization::normalize_words;
use super::ranking::{EXACT_MATCH_BONUS, WHOLE_QUERY_BONUS};
use super::{Area, Gazetteer, NameEntry, Place};

const MAX_RESULT_COUNT: usize = 10;

impl Gazetteer {
    /// Returns the best matches first. A query is the start of a name, optionally followed by a
    /// region or country. Punctuation is ignored, so every word boundary is tried as the separator.
    pub fn search_places(&self, query: &str) -> Vec<Place> {
        let words = normalize_words(query);
        let mut best_matches = BestMatches::default();
        for name_word_count in 1..=words.len() {
            let (name_words, area_words) = words.split_at(name_word_count);
            self.collect_matches(&name_words.concat(), area_words, &mut best_matches);
        }
        best_matches
            .0
            .iter()
            .map(|best_match| self.get_place(best_match.place_index))
            .collect()
    }

    fn collect_matches(&self, prefix: &str, area_words: &[String], best_matches: &mut BestMatches) {
        let entries = self.find_entries(prefix);
        if entries.is_empty() {
            return;
        }
        let is_area_matched: Vec<bool> = self
            .areas
            .iter()
            .map(|area| area.matches_words(area_words))
            .collect();
        let query_bonus = if area_words.is_empty() {
            WHOLE_QUERY_BONUS
        } else {
            0
        };

        for entry in entries {
            let match_bonus = if entry.key.len() == prefix.len() {
                EXACT_MATCH_BONUS
            } else {
                0
            };
            let score = entry.score + query_bonus + match_bonus;
            let place = &self.places[entry.place_index as usize];
            if best_matches.accepts_score(score) && is_area_matched[place.area_index as usize] {
                best_matches.insert(Match {
                    place_index: entry.place_index,
                    score,
                });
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
        prefixes
            .iter()
            .all(|prefix| self.words.iter().any(|word| word.starts_with(prefix)))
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
        self.0
            .get(MAX_RESULT_COUNT - 1)
            .is_none_or(|last_match| score > last_match.score)
    }

    /// A place that matches by several names keeps its highest score.
    fn insert(&mut self, new_match: Match) {
        let is_same_place = |other: &Match| other.place_index == new_match.place_index;
        let index = self
            .0
            .partition_point(|other| other.score >= new_match.score);
        if self.0[..index].iter().any(is_same_place) {
            return;
        }
        self.0.retain(|other| !is_same_place(other));
        self.0.insert(index, new_match);
        self.0.truncate(MAX_RESULT_COUNT);
    }
}
