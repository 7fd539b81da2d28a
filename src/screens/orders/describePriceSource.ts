import type { UnitPrice } from '../../domain/pricing';
import type { Locale } from '../../locales/createLocale';

/** Says where a price comes from, such as "15% category discount". */
export function describePriceSource(
  price: Pick<UnitPrice, 'source' | 'discountBasisPoints'>,
  { getText, formatPercent }: Locale,
): string {
  return getText(`orders.priceSource.${price.source}`, { percent: formatPercent(price.discountBasisPoints) });
}
