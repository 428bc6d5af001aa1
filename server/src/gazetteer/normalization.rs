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

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_seeded_config;

    #[test]
    fn nordic_letters_are_transliterated() {
        let words = normalize_words("Værøy Þingeyri Ísafjörður");
        assert_eq!(words, ["vaeroy", "thingeyri", "isafjordur"]);
    }

    #[test]
    fn punctuation_and_symbols_separate_words() {
        let words = normalize_words("\u{a0}“Ny–Ålesund”,\t(Svalbard) 🌌");
        assert_eq!(words, ["ny", "alesund", "svalbard"]);
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn words_contain_only_lower_case_letters_and_digits(text in ".*") {
            let key = normalize_words(&text).concat();
            prop_assert!(key.bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9')));
        }

        #[test]
        fn normalization_is_idempotent(text in ".*") {
            let words = normalize_words(&text);
            prop_assert_eq!(normalize_words(&words.join(" ")), words);
        }

        #[test]
        fn decomposed_text_gives_the_same_words(text in "[a-zÀ-žЀ-џ가-힣 -]*") {
            let decomposed_text: String = text.nfd().collect();
            prop_assert_eq!(normalize_words(&decomposed_text), normalize_words(&text));
        }

        #[test]
        fn upper_case_text_gives_the_same_words(text in "[a-zß-ÿа-я -]*") {
            prop_assert_eq!(normalize_words(&text.to_uppercase()), normalize_words(&text));
        }
    }
}
