import { buildCustomer, buildDraft, buildDraftLine, buildProduct } from '../../test/builders';
import { copyLine, isDraftEmpty } from './draft';
import { buildPricingRules } from './pricing';

describe('copyLine', () => {
  const rules = buildPricingRules(
    buildCustomer({ brandDiscounts: [{ brandId: 1, percent: '10.00' }] }),
    'percent',
    [],
  );
  const line = { productId: 1, name: 'Product 1', sku: 'SKU-1', qty: 6 };

  it('uses the current name and price', () => {
    expect(copyLine(line, buildProduct({ name: 'Picual', price: '30.00' }), rules)).toEqual({
      ...line,
      name: 'Picual',
      unitPrice: '27.00',
      discountPercent: '10.00',
    });
  });

  it.each([
    ['is missing', undefined],
    ['has another name and SKU', buildProduct({ name: 'Honey', sku: 'DA-8210' })],
  ])('keeps the line unpriced if its product %s', (_description, product) => {
    expect(copyLine(line, product, rules)).toEqual({ ...line, unitPrice: '0.00', discountPercent: '0.00' });
  });
});

describe('isDraftEmpty', () => {
  it('is true for a new draft', () => {
    expect(isDraftEmpty(buildDraft())).toBe(true);
  });

  it.each([
    ['a line', { lines: [buildDraftLine()] }],
    ['a note', { note: 'Side door' }],
    ['an unconfirmed submit', { isPossiblySubmitted: true }],
  ])('is false for a draft with %s', (_description, overrides) => {
    expect(isDraftEmpty(buildDraft(overrides))).toBe(false);
  });
});
