import type { Order } from '../services/api/schema';
import type { DraftOrder, LineQuantity } from './draft';

interface QuantityDifference extends Omit<LineQuantity, 'qty'> {
  orderedQty: number;
  draftQty: number;
}

/** What staff changed in a draft after the store had made an order from it. */
export interface DraftDifference {
  quantities: QuantityDifference[];
  isNoteChanged: boolean;
  isZoneChanged: boolean;
}

function indexLines(lines: readonly LineQuantity[]): Map<number, LineQuantity> {
  return new Map(lines.map((line) => [line.productId, line]));
}

/** Returns null if `order` holds everything that `draft` does. */
export function compareDraftWithOrder(
  draft: DraftOrder,
  order: Pick<Order, 'lines' | 'note' | 'zone'>,
): DraftDifference | null {
  const orderLines = indexLines(order.lines);
  const draftLines = indexLines(draft.lines);
  const quantities = [...indexLines([...order.lines, ...draft.lines]).values()]
    .map(({ productId, name, sku }) => ({
      productId,
      name,
      sku,
      orderedQty: orderLines.get(productId)?.qty ?? 0,
      draftQty: draftLines.get(productId)?.qty ?? 0,
    }))
    .filter(({ orderedQty, draftQty }) => orderedQty !== draftQty);

  const isNoteChanged = draft.note.trim() !== order.note.trim();
  const isZoneChanged = draft.zone !== null && draft.zone !== order.zone;
  return quantities.length > 0 || isNoteChanged || isZoneChanged
    ? { quantities, isNoteChanged, isZoneChanged }
    : null;
}

/** Returns the units that are in the draft and not in the order. */
export function listExtraQuantities({ quantities }: DraftDifference): LineQuantity[] {
  return quantities
    .map(({ orderedQty, draftQty, ...product }) => ({ ...product, qty: draftQty - orderedQty }))
    .filter(({ qty }) => qty > 0);
}
