import { buildCustomer, buildProduct } from '../../test/builders';
import { indexCustomer, indexProduct } from './catalog';
import { searchRecords } from './search';

describe('searchRecords', () => {
  const products = [
    buildProduct({ id: 1, name: 'Atún claro', sku: 'AB-1234', ean: '8412345000010' }),
    buildProduct({ id: 2, name: 'Cacao 50%', sku: 'CA_1' }),
    buildProduct({ id: 3, name: 'Piña "Gold" 500 g', sku: 'PG1' }),
  ].map(indexProduct);

  it.each([
    ['atun', [1]],
    ['ATÚN', [1]],
    ['atu\u0301n', [1]],
    ['claro atun', [1]],
    ['lar', [1]],
    ['AB-1234', [1]],
    ['84123450', [1]],
    ['50%', [2]],
    ['_', [2]],
    ['"', [3]],
    ['ñ', [1, 3]],
    ['.*', []],
    ['atun cacao', []],
    ['  ', [1, 2, 3]],
  ])('finds for %j the products %j', (query, expectedIds) => {
    expect(searchRecords(products, query).map(({ id }) => id)).toEqual(expectedIds);
  });

  const customers = [
    buildCustomer({ id: 1 }),
    buildCustomer({
      id: 2,
      company: 'Confitería Ordóñez',
      name: 'Pelayo',
      email: 'pedidos@dulce.example',
      customerCode: 'C-108',
      taxId: 'B00000108',
      phone: '600000136',
    }),
  ].map(indexCustomer);

  it.each(['ordonez', 'pelayo', '@dulce', 'c-108', 'b00000108', '0136'])(
    'finds a customer by %j',
    (query) => {
      expect(searchRecords(customers, query).map(({ id }) => id)).toEqual([2]);
    },
  );
});
