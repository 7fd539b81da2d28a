import { createBrand } from '../../src/services/api/brands';
import { fetchCartPage } from '../../src/services/api/carts';
import { activateCustomer, setDiscount } from '../../src/services/api/customers';
import { createOrder, updateOrderStatus } from '../../src/services/api/orders';
import { createProduct, updateProduct } from '../../src/services/api/products';
import { updateSettings } from '../../src/services/api/settings';
import { ANY_TIMESTAMP, expectProblem } from './assertions';
import { NEW_BRAND, NEW_ORDER, NEW_PRODUCT, OTHER_SIGN_UP, SIGN_UP } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('abandoned carts on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const listCarts = async () => (await fetchCartPage(store.manager, {})).items;
  let customer, cartOrder;

  beforeEach(async () => {
    await updateSettings(store.admin, { abandonedCartMinutes: 0 });
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, NEW_PRODUCT);
    customer = await store.signUpCustomer(SIGN_UP);
    await activateCustomer(store.admin, 1);
    await customer.saveCart(NEW_ORDER.lines);
    const [{ lastActivity }] = await listCarts();
    cartOrder = { ...NEW_ORDER, cartLastActivity: lastActivity };
  });

  it('values a cart at the current prices', async () => {
    await setDiscount(store.manager, { customerId: 1, kind: 'brand', targetId: 1 }, '15');

    expect(await listCarts()).toEqual([
      {
        customerId: 1,
        customerName: 'Brais Quintela',
        customerCompany: 'Casa Quintela',
        lines: [
          {
            productId: 1,
            name: 'Picual 2 L',
            sku: 'VL-1020',
            qty: 3,
            unitPrice: '17.00',
            discountPercent: '15.00',
            lineTotal: '51.00',
          },
        ],
        value: '51.00',
        lastActivity: ANY_TIMESTAMP,
        laterOrderId: null,
        updatedAt: ANY_TIMESTAMP,
      },
    ]);
  });

  it('lists the cart with the latest activity first', async () => {
    const otherCustomer = await store.signUpCustomer(OTHER_SIGN_UP);
    await activateCustomer(store.admin, 2);
    await otherCustomer.saveCart(NEW_ORDER.lines);

    expect(await listCarts()).toMatchObject([{ customerId: 2 }, { customerId: 1 }]);
  });

  it('omits a cart with activity within abandonedCartMinutes', async () => {
    await updateSettings(store.admin, { abandonedCartMinutes: 60 });

    expect(await listCarts()).toEqual([]);
  });

  it('keeps the line of a deactivated product', async () => {
    await updateProduct(store.manager, 1, { status: 'draft' });

    expect(await listCarts()).toMatchObject([{ lines: [{ productId: 1 }] }]);
  });

  it('removes a cart with the order made from it', async () => {
    await createOrder(store.manager, 'key-1', cartOrder);

    expect(await listCarts()).toEqual([]);
  });

  it('keeps a cart that the customer changed before that order', async () => {
    await customer.saveCart([{ productId: 1, qty: 5 }]);

    await createOrder(store.manager, 'key-1', cartOrder);

    expect(await listCarts()).toMatchObject([{ value: '100.00' }]);
  });

  describe('after an unrelated order', () => {
    beforeEach(() => createOrder(store.admin, 'key-1', NEW_ORDER));

    it('returns the id of that order', async () => {
      expect(await listCarts()).toMatchObject([{ laterOrderId: 1 }]);
    });

    it('refuses the order made from the cart', async () => {
      await expectProblem(createOrder(store.manager, 'key-2', cartOrder), 409, 'cart_already_ordered', {
        orderId: 1,
      });
    });

    it('ignores that order once it is cancelled', async () => {
      await updateOrderStatus(store.admin, 1, 'cancelled');

      expect(await listCarts()).toMatchObject([{ laterOrderId: null }]);
      expect(await createOrder(store.manager, 'key-2', cartOrder)).toMatchObject({ id: 2 });
    });
  });
});
