import type { Locale } from '../../locales/createLocale';

const MIN_AXIS_CENTS = 100_00;
const ROUND_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8];

/** Returns the lowest round amount that no value of `dailyCents` exceeds. */
export function calculateAxisMaxCents(dailyCents: number[]): number {
  const maxCents = Math.max(MIN_AXIS_CENTS, ...dailyCents);
  const magnitude = 10 ** (String(maxCents).length - 1);
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= maxCents) ?? 10);
}

/** Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function formatAxisLabel(cents: number, { getText, formatNumber }: Locale): string {
  const euros = cents / 100;
  if (euros >= 1_000_000)
    return getText('home.sales.axis.millions', { value: formatNumber(euros / 1_000_000) });
  if (euros >= 1_000) return getText('home.sales.axis.thousands', { value: formatNumber(euros / 1_000) });
  return getText('home.sales.axis.units', { value: formatNumber(euros) });
}
