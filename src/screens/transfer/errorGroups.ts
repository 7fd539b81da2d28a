import type { FieldError } from '../../services/api/schema';

export interface ErrorGroup {
  firstError: FieldError;
  rowNumbers: number[];
}

/** Groups errors by field and code, so that a fault on every row does not hide the others. */
export function groupErrors(errors: readonly FieldError[]): ErrorGroup[] {
  const groups = new Map<string, ErrorGroup>();
  for (const error of errors) {
    const key = `${error.code}:${error.field}`;
    const group = groups.get(key) ?? { firstError: error, rowNumbers: [] };
    if (error.rowNumber) group.rowNumbers.push(error.rowNumber);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Formats ascending `rowNumbers`, such as [2, 3, 4, 9], as "2–4, 9". */
export function formatRowRanges(rowNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const rowNumber of rowNumbers) {
    const range = ranges.at(-1);
    if (range?.last === rowNumber - 1) range.last = rowNumber;
    else ranges.push({ first: rowNumber, last: rowNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
