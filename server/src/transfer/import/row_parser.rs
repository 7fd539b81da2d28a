use super::errors::RowErrors;
use crate::transfer::columns::Column;
use crate::transfer::table::{Cell, Heading, Table};
use crate::validation::Violation;

type CellParser<T> = fn(&Cell) -> Result<T, Violation>;

/// Parses the cells of one row, and records an error for each invalid one.
pub struct RowParser<'table, 'errors> {
    pub row_number: usize,
    pub has_invalid_cell: bool,
    cells: Vec<(&'table Heading, &'table Cell)>,
    errors: &'errors mut RowErrors,
}

pub fn parse_each_row<'table, T>(
    table: &'table Table,
    errors: &mut RowErrors,
    parse_row: impl Fn(RowParser<'table, '_>) -> T,
) -> Vec<T> {
    let headings = &table.header.headings;
    let rows = table.rows.iter().map(|(&row_number, row)| {
        let cells = row.iter().map(|(index, cell)| (&headings[index], cell));
        parse_row(RowParser {
            row_number,
            has_invalid_cell: false,
            cells: cells.collect(),
            errors,
        })
    });
    rows.collect()
}

impl<'table> RowParser<'table, '_> {
    /// Returns `None` if the column is absent, or the cell is blank or invalid.
    pub fn parse_cell<T>(&mut self, column: &Column, parse: CellParser<T>) -> Option<T> {
        let (_, value) = self.parse_record_cells(column, parse).pop()?;
        Some(value)
    }

    /// Returns each valid cell of `column`, with the record name in its heading.
    pub fn parse_record_cells<T>(
        &mut self,
        column: &Column,
        parse: CellParser<T>,
    ) -> Vec<(&'table str, T)> {
        let mut values = Vec::new();
        for &(heading, cell) in &self.cells {
            if heading.column != column {
                continue;
            }
            match parse(cell) {
                Ok(value) => values.push((heading.record_name.as_str(), value)),
                Err(violation) => {
                    self.has_invalid_cell = true;
                    self.errors
                        .add_violation(self.row_number, &heading.format_field(), violation);
                }
            }
        }
        values
    }
}
