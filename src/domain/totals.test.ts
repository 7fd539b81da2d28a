import { buildBrand, buildCustomer } from '../../test/builders';
import { calculateOrderTotals } from './totals';

function calculateBrandProgress(brandId, lineTotalCents) {
  return calculateOrderTotals({
    lines: [{ brandId, lineTotalCents }],
    customer: buildCustomer(),
    brandsById: new Map([[1, buildBrand({ minOrder: '300.00' })]]),
    proformaDiscount: '0.00',
  }).brands[0];
}

describe('calculateOrderTotals', () => {
  it.each([
    { subtotalCents: 28_800, progressPercent: 96, missingCents: 1_200 },
    { subtotalCents: 29_999, progressPercent: 99, missingCents: 1 },
    { subtotalCents: 30_000, progressPercent: 100, missingCents: 0 },
  ])('reports progress $progressPercent for $subtotalCents of 30000 cents', (expected) => {
    expect(calculateBrandProgress(1, expected.subtotalCents)).toMatchObject(expected);
  });

  it('applies no minimum to a brand that is not synced yet', () => {
    expect(calculateBrandProgress(2, 100)).toMatchObject({ minimumCents: 0, progressPercent: 100 });
  });
});
