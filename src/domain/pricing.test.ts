import { buildBrand, buildCategory, buildCustomer, buildProduct } from '../../test/builders';
import pricingCases from '../../test/data/pricing-cases.json';
import { serializeDecimal } from './money';
import { buildPricingRules, calculateUnitPrice } from './pricing';
import { calculateOrderTotals } from './totals';

function runPricingCase({ settings, categories, brands, customer, lines }) {
  const rules = buildPricingRules(customer, settings.priceMode, categories);
  const pricedLines = lines.map((line) => {
    const price = calculateUnitPrice(line, rules);
    return { brandId: line.brandId, price, lineTotalCents: price.unitPriceCents * line.qty };
  });
  const totals = calculateOrderTotals({
    lines: pricedLines,
    customer,
    brandsById: new Map(brands.map((brand) => [brand.id, buildBrand(brand)])),
    proformaDiscount: settings.proformaDiscount,
  });
  return {
    lines: pricedLines.map(({ price, lineTotalCents }) => ({
      priceSource: price.source,
      discountPercent: serializeDecimal(price.discountBasisPoints),
      unitPrice: serializeDecimal(price.unitPriceCents),
      lineTotal: serializeDecimal(lineTotalCents),
    })),
    brands: totals.brands.map(({ brandId, subtotalCents, minimumCents, progressPercent }) => ({
      brandId,
      subtotal: serializeDecimal(subtotalCents),
      minimum: serializeDecimal(minimumCents),
      progressPercent,
    })),
    minimumsMet: totals.brands.every(({ missingCents }) => missingCents === 0),
    subtotal: serializeDecimal(totals.subtotalCents),
    proformaDiscountAmount: serializeDecimal(totals.proformaDiscountCents),
    total: serializeDecimal(totals.totalCents),
  };
}

describe('pricing cases shared with the server', () => {
  it.each(pricingCases)('$name', (pricingCase) => {
    expect(runPricingCase(pricingCase)).toEqual(pricingCase.expected);
  });
});

describe('calculateUnitPrice', () => {
  const categories = [
    buildCategory({ id: 1, name: 'Drinks' }),
    buildCategory({ id: 2, name: 'Wine', parentId: 1 }),
  ];

  function priceWine(price, discounts) {
    const rules = buildPricingRules(buildCustomer(discounts), 'percent', categories);
    return calculateUnitPrice(buildProduct({ price, categoryIds: [2] }), rules);
  }

  it('prices 1.15 at 10% off as 1.04', () => {
    expect(priceWine('1.15', { brandDiscounts: [{ brandId: 1, percent: '10.00' }] })).toEqual({
      source: 'brand',
      listPriceCents: 115,
      discountBasisPoints: 1000,
      unitPriceCents: 104,
    });
  });

  it('prefers a lower category discount to the brand discount', () => {
    const price = priceWine('20.00', {
      brandDiscounts: [{ brandId: 1, percent: '20.00' }],
      categoryDiscounts: [{ categoryId: 2, percent: '5.00' }],
    });

    expect(price).toMatchObject({ source: 'category', unitPriceCents: 1900 });
  });

  it('applies the discount of a parent category', () => {
    const price = priceWine('20.00', { categoryDiscounts: [{ categoryId: 1, percent: '15.00' }] });

    expect(price).toMatchObject({ source: 'category', unitPriceCents: 1700 });
  });
});
