import { buildProduct } from '../../test/builders';
import { indexProduct } from './catalog';
import { createProductLookup } from './productLookup';
import { createReplica, mergeRecords } from './replica';

describe('createProductLookup', () => {
  const products = [
    buildProduct({ id: 1, sku: '8412345000010' }),
    buildProduct({ id: 2, ean: '0012345000010' }),
    buildProduct({ id: 3, ean: '8412345000010' }),
    buildProduct({ id: 4, sku: 'AB-1234' }),
    buildProduct({ id: 5, sku: '20260001' }),
  ];
  const replica = mergeRecords(createReplica(2), products.map(indexProduct));
  const findProductByCode = createProductLookup(replica);

  it.each([
    ['a UPC-A without its leading zero', '012345000010', 2],
    ['an EAN before a SKU with the same digits', '8412345000010', 3],
    ['a GS1-128 label', '010841234500001010L7', 3],
    ['a SKU in another case', ' ab-1234 ', 4],
    ['a SKU that has the length of an EAN', '20260001', 5],
  ])('matches %s', (_description, code, productId) => {
    expect(findProductByCode(code)?.id).toBe(productId);
  });

  it.each(['', ' ', 'AB-123', '8400000710206'])('matches nothing for %j', (code) => {
    expect(findProductByCode(code)).toBeUndefined();
  });

  it('drops the previous code of an updated product', () => {
    const updatedProduct = buildProduct({ id: 4, sku: 'AB-9999', updatedAt: '2025-02-01T00:00:00.000000Z' });

    const findUpdatedProduct = createProductLookup(mergeRecords(replica, [indexProduct(updatedProduct)]));

    expect(findUpdatedProduct('AB-9999')?.id).toBe(4);
    expect(findUpdatedProduct('AB-1234')).toBeUndefined();
  });
});
