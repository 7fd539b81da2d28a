import { createCustomer } from '../../src/services/api/customers';
import { createPushMessage, fetchPushMessagePage } from '../../src/services/api/pushMessages';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_CUSTOMER, SIGN_UP } from './requests';
import { setUpStore, STORES } from './stores';

const TEXT = { title: 'New harvest', body: 'Order by Friday.' };
const BROADCAST = { ...TEXT, id: '00000000-0000-4000-8000-000000000001', audience: 'all' };
const DIRECT_MESSAGE = {
  ...TEXT,
  id: '00000000-0000-4000-8000-000000000002',
  audience: 'one',
  customerId: 1,
};

describe.each(STORES)('push messages on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  let customer;

  beforeEach(async () => {
    customer = await store.signUpCustomer(SIGN_UP);
    await createCustomer(store.manager, NEW_CUSTOMER);
  });

  it('counts active and pending customers as the recipients of a broadcast', async () => {
    expect(await createPushMessage(store.manager, BROADCAST)).toEqual({
      ...BROADCAST,
      customerId: null,
      customerCompany: null,
      sentAt: ANY_TIMESTAMP,
      recipientCount: 2,
      deviceCount: 0,
    });
  });

  it('lists the newest message first', async () => {
    await createPushMessage(store.manager, DIRECT_MESSAGE);
    await createPushMessage(store.admin, BROADCAST);

    expect((await fetchPushMessagePage(store.manager, {})).items).toMatchObject([
      { audience: 'all' },
      { audience: 'one', customerId: 1, customerCompany: 'Casa Quintela', recipientCount: 1 },
    ]);
  });

  it('sends the same id once', async () => {
    const message = await createPushMessage(store.manager, DIRECT_MESSAGE);

    expect(await createPushMessage(store.manager, DIRECT_MESSAGE)).toEqual(message);
    expect(await customer.listNotifications()).toMatchObject([{ type: 'manual', resourceId: null }]);
  });

  it('refuses a used id with different text', async () => {
    await createPushMessage(store.manager, BROADCAST);

    await expectProblem(
      createPushMessage(store.manager, { ...BROADCAST, title: 'Edited' }),
      422,
      'idempotency_key_reused',
    );
  });

  it('measures the title in code points', async () => {
    const title = '🫒'.repeat(60);

    expect(await createPushMessage(store.manager, { ...BROADCAST, title })).toMatchObject({ title });
  });

  it.each([
    ['title', 'required', ' '],
    ['title', 'too_long', 'a'.repeat(61)],
    ['body', 'too_long', 'a'.repeat(181)],
    ['customerId', 'required', null],
    ['customerId', 'not_found', 99],
  ])('refuses %s as %s', async (field, code, value) => {
    await expectFieldError(
      createPushMessage(store.manager, { ...DIRECT_MESSAGE, [field]: value }),
      field,
      code,
    );
  });
});
