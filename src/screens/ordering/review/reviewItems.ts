import { createSelector } from '@reduxjs/toolkit';
import type { FlaggedLine, PricedDraft, PricedLine } from '../../../domain/draftPricing';
import type { BrandProgress } from '../../../domain/totals';
import { selectPricedDraft } from '../../../store/drafts/selectors';

type ReviewItem = BrandProgress | PricedLine | FlaggedLine;

/** Lists the flagged lines first, then each brand followed by its lines. */
function listReviewItems({ flaggedLines, pricedLines, totals }: PricedDraft): ReviewItem[] {
  const itemsByBrandId = new Map<number, ReviewItem[]>(
    totals.brands.map((brand) => [brand.brandId, [brand]]),
  );
  for (const line of pricedLines) itemsByBrandId.get(line.brandId)?.push(line);
  return [flaggedLines, ...itemsByBrandId.values()].flat();
}

function buildItemKey(item: ReviewItem): string {
  return 'line' in item ? `${item.availability}:${item.line.productId}` : `brand:${item.brandId}`;
}

export function parseItemType(itemKey: string): string {
  return itemKey.slice(0, itemKey.indexOf(':'));
}

/** The rows of a draft's review by key, in the order in which they are shown. */
export const selectReviewItems = createSelector(
  [selectPricedDraft],
  (pricedDraft) =>
    new Map(pricedDraft && listReviewItems(pricedDraft).map((item) => [buildItemKey(item), item])),
);
