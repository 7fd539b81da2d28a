/** Limits that the server enforces. The app applies them early, so that they hold offline. */
export const MAX_LINE_QTY = 99_999;
export const MAX_ORDER_LINE_COUNT = 1_000;
export const MAX_PRICE_CENTS = 99_999_999;
export const MAX_ORDER_TOTAL_CENTS = 9_999_999_999;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5_000;

/** Returns the length of `text` in Unicode code points, the unit of every text limit. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
