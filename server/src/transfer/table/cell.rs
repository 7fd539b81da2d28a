use crate::validation::{FieldErrorCode, Violation};

/// Zero-width characters, which text that is pasted from a web page carries unseen.
const INVISIBLE_CHARACTERS: [char; 6] = [
    '\u{200b}', '\u{200e}', '\u{202a}', '\u{202c}', '\u{2060}', '\u{feff}',
];

/// A cell that is not blank.
#[derive(Clone)]
pub enum Cell {
    Text(String),
    /// A workbook's number in plain decimal notation. It has lost any leading and trailing zeros.
    Number(String),
    Date,
    /// An error value such as `#N/A`, or a formula that was saved without its result.
    FormulaError,
}

pub struct PositionedCell {
    pub row_number: usize,
    pub column_index: usize,
    pub cell: Cell,
}

impl Cell {
    /// Trims `text`. Returns `None` if it is blank.
    pub fn from_text(text: &str) -> Option<Self> {
        let text = text.trim_matches(|character: char| {
            character.is_whitespace() || INVISIBLE_CHARACTERS.contains(&character)
        });
        (!text.is_empty()).then(|| Self::Text(text.to_owned()))
    }

    /// Fails for a date, which no column holds, and for a formula error.
    pub fn get_text(&self) -> Result<&str, Violation> {
        match self {
            Self::Text(text) | Self::Number(text) => Ok(text),
            Self::Date => Err(Violation::new(
                FieldErrorCode::ConvertedToDate,
                "was converted to a date by a spreadsheet; format the cell as text and retype it",
            )),
            Self::FormulaError => Err(Violation::new(
                FieldErrorCode::FormulaError,
                "is a formula whose result is an error or was not saved",
            )),
        }
    }
}
