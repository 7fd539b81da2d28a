import { buildBrand, buildCustomer, buildDraft, buildDraftLine, buildProduct } from '../../test/builders';
import { priceDraft, priceLine } from './draftPricing';
import { buildPricingRules } from './pricing';

const customer = buildCustomer({ zone: 'canarias' });
const rules = buildPricingRules(customer, 'percent', []);

describe('priceLine', () => {
  it.each([
    ['available', 'has a new SKU', buildProduct({ sku: 'VL-1020' })],
    ['deactivated', 'has draft status', buildProduct({ status: 'draft' })],
    ['missing', 'is not in the catalog', undefined],
    ['missing', 'has another name and SKU', buildProduct({ name: 'Honey', sku: 'DA-8210' })],
  ])('marks a line %s if its product %s', (availability, _description, product) => {
    expect(priceLine(buildDraftLine(), product, rules).availability).toBe(availability);
  });

  it('uses the current price and reports the previous one', () => {
    const line = buildDraftLine({ qty: 3, unitPrice: '20.00' });

    expect(priceLine(line, buildProduct({ price: '21.00' }), rules)).toMatchObject({
      lineTotalCents: 6300,
      previousUnitPriceCents: 2000,
    });
  });

  it('reports no previous price if the price is unchanged', () => {
    expect(priceLine(buildDraftLine(), buildProduct(), rules).previousUnitPriceCents).toBeNull();
  });
});

describe('priceDraft', () => {
  const draft = buildDraft({
    zone: 'peninsula',
    lines: [buildDraftLine(), buildDraftLine({ productId: 2 })],
  });
  const pricedDraft = priceDraft({
    draft,
    lines: [priceLine(draft.lines[0], buildProduct(), rules), priceLine(draft.lines[1], undefined, rules)],
    customer,
    brandsById: new Map([[1, buildBrand({ minOrder: '150.00', minByZone: { canarias: '300.00' } })]]),
    proformaDiscount: '0.00',
  });

  it('leaves flagged lines out of the total', () => {
    expect(pricedDraft).toMatchObject({
      flaggedLines: [{ line: { productId: 2 } }],
      totals: { totalCents: 2000 },
    });
  });

  it("takes the minimum from the customer's zone, not the delivery zone", () => {
    expect(pricedDraft).toMatchObject({
      deliveryZone: 'peninsula',
      totals: { brands: [{ minimumCents: 30_000 }] },
    });
  });
});
