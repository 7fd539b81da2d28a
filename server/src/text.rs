//! Text normalization for search, sorting and uniqueness.

use unicode_normalization::UnicodeNormalization;

/// Removes accents and case. The app applies the same steps, so both find the same records.
pub fn normalize_search_text(text: &str) -> String {
    if text.is_ascii() {
        return text.to_ascii_lowercase();
    }
    text.nfd()
        .filter(|character| !('\u{300}'..='\u{36f}').contains(character))
        .collect::<String>()
        .to_lowercase()
}

/// Builds a `search_text` column from a record's searchable fields.
pub fn build_search_text(fields: &[Option<&str>]) -> String {
    let present_fields: Vec<&str> = fields.iter().flatten().copied().collect();
    normalize_search_text(&present_fields.join(" "))
}

/// Sets one of 64 bits for each pair of adjacent bytes. A text's signature has every bit of each
/// of its substrings, so one integer comparison rules out most rows that do not contain a term.
pub fn build_search_signature(search_text: &str) -> i64 {
    search_text
        .as_bytes()
        .windows(2)
        .fold(0, |signature, pair| {
            let bit_index = (u32::from(pair[0]) * 23 + u32::from(pair[1])) % i64::BITS;
            signature | (1 << bit_index)
        })
}

/// Builds a `*_key` column: equal for texts that differ only in case, in surrounding whitespace,
/// or in a no-break space where the other has a space.
pub fn build_unique_key(text: &str) -> String {
    let text = text.trim().to_lowercase();
    if text.is_ascii() {
        return text;
    }
    text.replace('\u{a0}', " ").nfc().collect()
}

/// Replaces each run of whitespace, line breaks included, with one space. Keeps U+00A0.
pub fn collapse_whitespace(text: &str) -> String {
    let words: Vec<&str> = text
        .split(|character: char| character.is_whitespace() && character != '\u{a0}')
        .filter(|word| !word.is_empty())
        .collect();
    words.join(" ")
}

/// Truncates `text` to `max_length` code points, and marks a truncation with an ellipsis.
pub fn build_excerpt(text: &str, max_length: usize) -> String {
    match text.char_indices().nth(max_length) {
        Some((end_index, _)) => format!("{}…", text[..end_index].trim_end()),
        None => text.to_owned(),
    }
}

/// True for one or more ASCII digits.
pub fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}
