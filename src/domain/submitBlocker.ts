import type { Zone } from '../services/api/schema';
import type { PricedDraft } from './draftPricing';
import { countCodePoints, MAX_NOTE_LENGTH, MAX_ORDER_LINE_COUNT, MAX_ORDER_TOTAL_CENTS } from './limits';
import type { BrandProgress } from './totals';
import { isZoneAllowed } from './zones';

export type SubmitBlocker =
  | { type: 'customerPending' | 'noLines' | 'tooManyLines' | 'totalTooLarge' | 'noteTooLong' }
  | { type: 'zoneNotAllowed'; zone: Zone }
  | { type: 'flaggedLines'; lineCount: number }
  | { type: 'belowMinimum'; brand: BrandProgress };

/** Returns the first rule that keeps the draft from being submitted, or null if it is ready. */
export function findSubmitBlocker(pricedDraft: PricedDraft): SubmitBlocker | null {
  const { draft, customer, deliveryZone, flaggedLines, totals } = pricedDraft;
  if (draft.lines.length === 0) return { type: 'noLines' };
  if (draft.lines.length > MAX_ORDER_LINE_COUNT) return { type: 'tooManyLines' };
  if (totals.subtotalCents > MAX_ORDER_TOTAL_CENTS) return { type: 'totalTooLarge' };
  if (countCodePoints(draft.note) > MAX_NOTE_LENGTH) return { type: 'noteTooLong' };
  if (customer.status !== 'active') return { type: 'customerPending' };
  if (!isZoneAllowed(deliveryZone, customer.allowedZones))
    return { type: 'zoneNotAllowed', zone: deliveryZone };
  if (flaggedLines.length > 0) return { type: 'flaggedLines', lineCount: flaggedLines.length };
  const unmetBrand = totals.brands.find((brand) => brand.missingCents > 0);
  return unmetBrand ? { type: 'belowMinimum', brand: unmetBrand } : null;
}
