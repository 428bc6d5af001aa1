//! The one normal form of place names and queries. A change here needs a regenerated gazetteer.

use deunicode::deunicode;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Transliterates `text` to lower-case ASCII words: `Ny-Ålesund` becomes `["ny", "alesund"]`.
pub fn normalize_words(text: &str) -> Vec<String> {
    let composed_text: String = text.nfc().collect();
    composed_text
        .to_lowercase()
        .split(|character: char| !character.is_alphanumeric() && !is_combining_mark(character))
        .map(transliterate_word)
        .filter(|word| !word.is_empty())
        .collect()
}

fn transliterate_word(word: &str) -> String {
    let mut ascii_word = deunicode(word).to_ascii_lowercase();
    ascii_word.retain(|character| character.is_ascii_alphanumeric());
    ascii_word
}
