import { buildBrand, buildCustomer, buildDraft, buildDraftLine, buildProduct } from '../../test/builders';
import { priceDraft, priceLine } from './draftPricing';
import { buildPricingRules } from './pricing';
import { findSubmitBlocker } from './submitBlocker';

/** Without overrides, the draft has one line that exactly meets its brand's minimum. */
function buildPricedDraft(overrides = {}) {
  const customer = buildCustomer(overrides.customer);
  const draft = buildDraft({ lines: [buildDraftLine()], ...overrides.draft });
  const rules = buildPricingRules(customer, 'percent', []);
  return priceDraft({
    draft,
    lines: draft.lines.map((line) =>
      priceLine(line, buildProduct({ id: line.productId, ...overrides.product }), rules),
    ),
    customer,
    brandsById: new Map([[1, buildBrand({ minOrder: '20.00' })]]),
    proformaDiscount: '0.00',
  });
}

describe('findSubmitBlocker', () => {
  it('returns null for a draft that meets every rule', () => {
    expect(findSubmitBlocker(buildPricedDraft())).toBeNull();
  });

  it.each([
    [{ type: 'noLines' }, { draft: { lines: [] } }],
    [
      { type: 'tooManyLines' },
      { draft: { lines: Array.from({ length: 1_001 }, (_, productId) => buildDraftLine({ productId })) } },
    ],
    [
      { type: 'totalTooLarge' },
      { draft: { lines: [buildDraftLine({ qty: 101 })] }, product: { price: '999999.99' } },
    ],
    [{ type: 'noteTooLong' }, { draft: { note: 'a'.repeat(5_001) } }],
    [{ type: 'customerPending' }, { customer: { status: 'pending' } }],
    [
      { type: 'zoneNotAllowed', zone: 'canarias' },
      { draft: { zone: 'canarias' }, customer: { allowedZones: ['peninsula'] } },
    ],
    [{ type: 'flaggedLines', lineCount: 1 }, { product: { status: 'draft' } }],
    [{ type: 'belowMinimum', brand: { missingCents: 1 } }, { product: { price: '19.99' } }],
  ])('returns %j', (expected, overrides) => {
    expect(findSubmitBlocker(buildPricedDraft(overrides))).toMatchObject(expected);
  });

  it('measures the note in code points', () => {
    expect(findSubmitBlocker(buildPricedDraft({ draft: { note: '\u{1F4E6}'.repeat(5_000) } }))).toBeNull();
  });
});
