/** Amounts are integer cents and percentages are integer basis points. Both travel as "17.00". */

export const BASIS_POINTS_PER_WHOLE = 10_000;

/** Converts an API decimal to hundredths: cents for an amount, basis points for a percentage. */
export function parseDecimal(decimal: string): number {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}

/** Converts non-negative `hundredths` to an API decimal. */
export function serializeDecimal(hundredths: number): string {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Divides non-negative integers without a fractional intermediate value. */
export function divideRoundingDown(dividend: number, divisor: number): number {
  return (dividend - (dividend % divisor)) / divisor;
}

/** Returns `basisPoints` of `cents`, rounded half up to the cent. */
export function calculatePercentage(cents: number, basisPoints: number): number {
  return divideRoundingDown(cents * basisPoints + BASIS_POINTS_PER_WHOLE / 2, BASIS_POINTS_PER_WHOLE);
}
