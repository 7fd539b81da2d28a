import { formatStoreDay } from '../../src/demo/time';
import { createBrand } from '../../src/services/api/brands';
import { createCustomer, fetchCustomerPage } from '../../src/services/api/customers';
import { createOrder, fetchOrder, fetchOrderPage, updateOrderStatus } from '../../src/services/api/orders';
import { createProduct, fetchProductPage, updateProduct } from '../../src/services/api/products';
import { ANY_TIMESTAMP, expectProblem } from './assertions';
import { NEW_BRAND, NEW_CUSTOMER, NEW_ORDER, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('orders on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, { ...NEW_PRODUCT, stock: 10 });
    await createCustomer(store.admin, NEW_CUSTOMER);
    await createOrder(store.admin, 'key-1', NEW_ORDER);
  });

  async function fetchStock() {
    return (await fetchProductPage(store.admin, {})).items[0].stock;
  }

  async function fetchOrderIds(params) {
    return (await fetchOrderPage(store.admin, params)).items.map(({ id }) => id);
  }

  it('lists summaries', async () => {
    expect((await fetchOrderPage(store.manager, {})).items).toEqual([
      {
        id: 1,
        customerId: 1,
        customerName: 'Yaiza Bethencourt',
        customerCompany: 'Ultramarinos Tajinaste',
        status: 'pending',
        zone: 'canarias',
        paymentMethod: 'transfer',
        lineCount: 1,
        total: '60.00',
        createdAt: ANY_TIMESTAMP,
        updatedAt: ANY_TIMESTAMP,
      },
    ]);
  });

  it.each([
    [{}, [2, 1]],
    [{ search: 'tajinaste' }, [1]],
    [{ search: '#1' }, [1]],
    [{ search: '1' }, [2, 1]],
    [{ status: 'processing' }, [2]],
    [{ customer_id: 1 }, [1]],
    [{ date: '2020-01-01' }, []],
    [{ idempotency_key: 'key-1' }, [1]],
    [{ idempotency_key: 'manager-key' }, []],
  ])('lists for %j the orders %j', async (params, expectedIds) => {
    await createCustomer(store.admin, { ...NEW_CUSTOMER, company: 'Café 1900' });
    await createOrder(store.manager, 'manager-key', { ...NEW_ORDER, customerId: 2 });
    await updateOrderStatus(store.manager, 2, 'processing');

    expect(await fetchOrderIds(params)).toEqual(expectedIds);
  });

  it('finds an order by its store day', async () => {
    const { createdAt } = await fetchOrder(store.admin, 1);

    expect(await fetchOrderIds({ date: formatStoreDay(new Date(createdAt), 'Europe/Madrid') })).toEqual([1]);
  });

  it('continues with older orders after a cursor', async () => {
    await createOrder(store.admin, 'key-2', NEW_ORDER);
    const { nextCursor } = await fetchOrderPage(store.admin, { limit: 1 });

    expect(await fetchOrderIds({ cursor: nextCursor })).toEqual([1]);
  });

  it('keeps its own copy of names and prices', async () => {
    await updateProduct(store.admin, 1, { name: 'Arbequina', price: '8' });

    expect((await fetchOrder(store.admin, 1)).lines).toMatchObject([
      { name: 'Picual 2 L', unitPrice: '20.00' },
    ]);
  });

  it('takes stock once for a replayed submit', async () => {
    await createOrder(store.admin, 'key-1', NEW_ORDER);

    expect(await fetchStock()).toBe(7);
  });

  it('returns stock once for an order cancelled twice', async () => {
    await updateOrderStatus(store.admin, 1, 'cancelled');
    await updateOrderStatus(store.admin, 1, 'cancelled');

    expect(await fetchStock()).toBe(10);
  });

  it('returns no stock for a line that was not tracked when ordered', async () => {
    await updateProduct(store.admin, 1, { stock: null });
    await createOrder(store.admin, 'key-2', NEW_ORDER);
    await updateProduct(store.admin, 1, { stock: 5 });

    await updateOrderStatus(store.admin, 2, 'cancelled');

    expect(await fetchStock()).toBe(5);
  });

  it('refuses to reopen a cancelled order', async () => {
    await updateOrderStatus(store.admin, 1, 'cancelled');

    await expectProblem(updateOrderStatus(store.admin, 1, 'pending'), 409, 'order_cancelled');
  });

  it('gives the customer the last order that is not cancelled', async () => {
    await createOrder(store.admin, 'key-2', NEW_ORDER);
    await updateOrderStatus(store.admin, 2, 'cancelled');

    const [customer] = (await fetchCustomerPage(store.admin, {})).items;

    expect(customer.recentProductIds).toEqual([1]);
    expect(customer.lastOrder).toEqual({
      id: 1,
      createdAt: ANY_TIMESTAMP,
      total: '60.00',
      lines: [{ productId: 1, name: 'Picual 2 L', sku: 'VL-1020', qty: 3 }],
    });
  });

  it('answers not_found for an unknown id', async () => {
    await expectProblem(fetchOrder(store.admin, 99), 404, 'not_found');
  });
});
