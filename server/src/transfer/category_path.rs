//! The text form of categories: `Drinks > Wine, Offers`. As in WooCommerce, a backslash escapes a
//! separator that is part of a name.

use std::mem::take;

/// Names from the root down.
pub type CategoryPath = Vec<String>;

const LIST_SEPARATOR: char = ',';
const LEVEL_SEPARATOR: char = '>';
const ESCAPE: char = '\\';
const ESCAPED_CHARACTERS: [char; 3] = [LIST_SEPARATOR, LEVEL_SEPARATOR, ESCAPE];

/// Drops blank names and paths.
pub fn parse_paths(text: &str) -> Vec<CategoryPath> {
    let paths = split_unescaped(text, LIST_SEPARATOR).map(parse_path);
    paths.filter(|path| !path.is_empty()).collect()
}

/// Parses a single path, in which a comma needs no escape.
pub fn parse_path(text: &str) -> CategoryPath {
    let names = split_unescaped(text, LEVEL_SEPARATOR).map(|name| unescape_name(name.trim()));
    names.filter(|name| !name.is_empty()).collect()
}

pub fn format_path<'a>(names: impl Iterator<Item = &'a str>) -> String {
    let names: Vec<String> = names.map(escape_name).collect();
    names.join(&format!(" {LEVEL_SEPARATOR} "))
}

/// Joins results of [`format_path`].
pub fn join_paths(paths: &[String]) -> String {
    paths.join(&format!("{LIST_SEPARATOR} "))
}

fn split_unescaped(text: &str, separator: char) -> impl Iterator<Item = &str> {
    let mut follows_escape = false;
    text.split(move |character| {
        if take(&mut follows_escape) {
            return false;
        }
        follows_escape = character == ESCAPE;
        character == separator
    })
}

fn escape_name(name: &str) -> String {
    let mut text = String::new();
    for character in name.chars() {
        if ESCAPED_CHARACTERS.contains(&character) {
            text.push(ESCAPE);
        }
        text.push(character);
    }
    text
}

fn unescape_name(text: &str) -> String {
    let mut name = String::new();
    let mut characters = text.chars().peekable();
    while let Some(character) = characters.next() {
        let escaped =
            characters.next_if(|next| character == ESCAPE && ESCAPED_CHARACTERS.contains(next));
        name.push(escaped.unwrap_or(character));
    }
    name
}
