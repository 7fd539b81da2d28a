import { buildDraft, buildDraftLine, buildOrder, buildOrderLine } from '../../test/builders';
import { compareDraftWithOrder, listExtraQuantities } from './draftDifference';

const order = buildOrder({
  lines: [buildOrderLine({ productId: 1, qty: 5 }), buildOrderLine({ productId: 2, qty: 3 })],
});
const orderedLines = [buildDraftLine({ productId: 2, qty: 3 }), buildDraftLine({ productId: 1, qty: 5 })];
const editedDraft = buildDraft({
  lines: [buildDraftLine({ productId: 1, qty: 8 }), buildDraftLine({ productId: 3, qty: 2 })],
});

describe('compareDraftWithOrder', () => {
  it('returns null for the same lines in another order', () => {
    expect(compareDraftWithOrder(buildDraft({ lines: orderedLines, note: ' ' }), order)).toBeNull();
  });

  it('lists changed, removed and added lines', () => {
    expect(compareDraftWithOrder(editedDraft, order).quantities).toMatchObject([
      { productId: 1, orderedQty: 5, draftQty: 8 },
      { productId: 2, orderedQty: 3, draftQty: 0 },
      { productId: 3, orderedQty: 0, draftQty: 2 },
    ]);
  });

  it('reports a changed note', () => {
    const draft = buildDraft({ lines: orderedLines, note: 'Side door' });

    expect(compareDraftWithOrder(draft, order)).toEqual({
      quantities: [],
      isNoteChanged: true,
      isZoneChanged: false,
    });
  });

  it('reports a changed delivery zone', () => {
    const draft = buildDraft({ lines: orderedLines, zone: 'baleares' });

    expect(compareDraftWithOrder(draft, order)).toEqual({
      quantities: [],
      isNoteChanged: false,
      isZoneChanged: true,
    });
  });
});

describe('listExtraQuantities', () => {
  it('keeps only the units that the order lacks', () => {
    expect(listExtraQuantities(compareDraftWithOrder(editedDraft, order))).toEqual([
      { productId: 1, name: 'Product 1', sku: 'SKU-1', qty: 3 },
      { productId: 3, name: 'Product 3', sku: 'SKU-3', qty: 2 },
    ]);
  });
});
