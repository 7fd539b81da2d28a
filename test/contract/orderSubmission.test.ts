import { createBrand, updateBrand } from '../../src/services/api/brands';
import { createCustomer, setDiscount, updateCustomer } from '../../src/services/api/customers';
import { createOrder } from '../../src/services/api/orders';
import { createProduct, updateProduct } from '../../src/services/api/products';
import { createRate } from '../../src/services/api/rates';
import { updateSettings } from '../../src/services/api/settings';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_BRAND, NEW_CUSTOMER, NEW_ORDER, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('order submission on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, { ...NEW_PRODUCT, stock: 10 });
    await createCustomer(store.admin, NEW_CUSTOMER);
  });

  function submitOrder(overrides = {}, idempotencyKey = 'key-1') {
    return createOrder(store.admin, idempotencyKey, { ...NEW_ORDER, ...overrides });
  }

  it('applies the line discount and the proforma discount', async () => {
    await updateSettings(store.admin, { proformaDiscount: '2' });
    await updateCustomer(store.admin, 1, { paymentMethod: 'proforma', address: 'Calle del Drago 14' });
    await setDiscount(store.admin, { customerId: 1, kind: 'brand', targetId: 1 }, '15');

    expect(await submitOrder({ expectedTotal: '49.98', note: ' Side door ' })).toEqual({
      id: 1,
      customerId: 1,
      customerName: 'Yaiza Bethencourt',
      customerCompany: 'Ultramarinos Tajinaste',
      customerTaxId: null,
      address: 'Calle del Drago 14',
      status: 'pending',
      zone: 'canarias',
      paymentMethod: 'proforma',
      note: 'Side door',
      lines: [
        {
          productId: 1,
          name: 'Picual 2 L',
          sku: 'VL-1020',
          brandId: 1,
          brandName: 'Valdeluna',
          qty: 3,
          unitsPerCase: null,
          listPrice: '20.00',
          discountPercent: '15.00',
          priceSource: 'brand',
          unitPrice: '17.00',
          lineTotal: '51.00',
        },
      ],
      subtotal: '51.00',
      proformaDiscountPercent: '2.00',
      proformaDiscountAmount: '1.02',
      total: '49.98',
      createdBy: { type: 'staff', id: 1, name: 'marta.soler' },
      createdAt: ANY_TIMESTAMP,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it("uses the customer's rate in rates mode", async () => {
    await createRate(store.admin, { name: 'Shops' });
    await updateSettings(store.admin, { priceMode: 'rates' });
    await updateCustomer(store.admin, 1, { rateId: 1 });
    await updateProduct(store.admin, 1, { ratePrices: [{ rateId: 1, price: '16.4' }] });

    const { lines } = await submitOrder({ expectedTotal: '49.20' });

    expect(lines).toMatchObject([{ priceSource: 'rate', unitPrice: '16.40' }]);
  });

  it('makes one order from 20 simultaneous submits with one key', async () => {
    const orders = await Promise.all(Array.from({ length: 20 }, () => submitOrder()));

    expect(orders.map(({ id }) => id)).toEqual(Array(20).fill(1));
  });

  it('names the existing order when its key comes with another body', async () => {
    await submitOrder();

    await expectProblem(submitOrder({ note: 'Edited' }), 422, 'idempotency_key_reused', { orderId: 1 });
  });

  it('scopes a key to its account', async () => {
    await submitOrder();

    expect((await createOrder(store.manager, 'key-1', NEW_ORDER)).id).toBe(2);
  });

  it('requires an idempotency key', async () => {
    await expectProblem(submitOrder({}, ''), 400, 'idempotency_key_missing');
  });

  it.each([
    ['lines', 'required', { lines: [] }],
    ['lines[0].qty', 'out_of_range', { lines: [{ productId: 1, qty: 100_000 }] }],
    ['lines[1].productId', 'duplicate', { lines: [...NEW_ORDER.lines, ...NEW_ORDER.lines] }],
    ['note', 'too_long', { note: 'a'.repeat(5_001) }],
    ['customerId', 'not_found', { customerId: 99 }],
  ])('refuses %s as %s', async (field, code, overrides) => {
    await expectFieldError(submitOrder(overrides), field, code);
  });

  it('refuses a total above the limit', async () => {
    await updateProduct(store.admin, 1, { price: '999999.99' });

    await expectFieldError(submitOrder({ lines: [{ productId: 1, qty: 101 }] }), 'total', 'too_large');
  });

  it('checks the zone, then the products, then the minimums, before the total', async () => {
    await updateCustomer(store.admin, 1, { allowedZones: ['canarias'] });
    await updateProduct(store.admin, 1, { status: 'draft', price: '19.99' });
    await updateBrand(store.admin, 1, { minByZone: { canarias: '60' } });

    await expectProblem(submitOrder({ zone: 'baleares' }), 422, 'zone_not_allowed');
    await expectProblem(submitOrder(), 422, 'product_unavailable', { productIds: [1] });
    await updateProduct(store.admin, 1, { status: 'publish' });
    await expectProblem(submitOrder(), 422, 'minimum_not_met', { brandIds: [1] });
  });

  it('reports an order placed after the cart before a changed price', async () => {
    await submitOrder();

    const request = submitOrder(
      { cartLastActivity: '2020-01-01T00:00:00.000000Z', expectedTotal: '1.00' },
      'key-2',
    );

    await expectProblem(request, 409, 'cart_already_ordered', { orderId: 1 });
  });

  it('reports a changed price before a shortage', async () => {
    await updateProduct(store.admin, 1, { price: '21', stock: 2 });

    await expectProblem(submitOrder(), 409, 'price_changed', { total: '63.00' });
  });

  it('accepts a backorder under the key of the submit that a shortage refused', async () => {
    await updateProduct(store.admin, 1, { stock: 2 });
    const lines = [{ productId: 1, name: 'Picual 2 L', sku: 'VL-1020', qty: 3, stock: 2 }];

    await expectProblem(submitOrder(), 409, 'insufficient_stock', { lines });
    expect((await submitOrder({ allowBackorder: true })).id).toBe(1);
  });

  it('counts allowBackorder as part of the body', async () => {
    await submitOrder({ allowBackorder: true });

    await expectProblem(submitOrder(), 422, 'idempotency_key_reused', { orderId: 1 });
  });

  it('accepts one of two orders that race for the last units', async () => {
    await updateProduct(store.admin, 1, { stock: 3 });

    const results = await Promise.allSettled([submitOrder({}, 'key-1'), submitOrder({}, 'key-2')]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
