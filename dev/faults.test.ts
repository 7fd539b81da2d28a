import { createMemoryStore } from '../src/demo/memoryStore';
import { createEmptyStoreData } from '../src/demo/storeData';
import { createApiClient } from '../src/services/api/client';
import { createRate, fetchRates } from '../src/services/api/rates';
import { buildAccount } from '../test/builders';
import { injectFaults } from './faults';
import { DEV_STORE_URL } from './storeUrl';

describe('injectFaults', () => {
  let store, faults, client;

  beforeEach(() => {
    store = createMemoryStore({ ...createEmptyStoreData(), accounts: [buildAccount()] });
    faults = injectFaults(store.transport);
    client = createApiClient({
      baseUrl: DEV_STORE_URL,
      transport: faults.transport,
      token: store.issueToken(1),
    });
  });

  it('logs each request', async () => {
    await createRate(client, { name: 'Shops' });
    await fetchRates(client);

    expect(faults.requests).toMatchObject([
      {
        method: 'POST',
        path: '/rates',
        body: { name: 'Shops' },
        headers: { authorization: 'Bearer token-1' },
      },
      { method: 'GET', path: '/rates', params: { limit: '1000' } },
    ]);
  });

  it.each([
    [{ type: 'networkError' }, 'no_connection', 0],
    [{ type: 'lostReply' }, 'no_connection', 1],
    [{ type: 'problem', status: 403, code: 'forbidden' }, 'forbidden', 0],
    [{ type: 'rawResponse', status: 200, body: '<html>Wi-Fi sign-in</html>' }, 'unexpected_response', 0],
    [{ type: 'rawResponse', status: 404 }, 'plugin_missing', 0],
  ])('turns %j into %s with %i stored records', async (fault, code, recordCount) => {
    faults.addFault(fault);

    await expect(createRate(client, { name: 'Shops' })).rejects.toMatchObject({ code });
    expect(store.data.rates).toHaveLength(recordCount);
  });

  it('affects count requests after skipCount matching ones', async () => {
    faults.addFault({ type: 'networkError', method: 'GET', path: /^\/rates/, skipCount: 1, count: 2 });

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => fetchRates(client)));

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  });

  it('holds a request until the promise settles', async () => {
    let releaseRequest;
    faults.addFault({
      type: 'delay',
      method: 'POST',
      until: new Promise((resolve) => (releaseRequest = resolve)),
    });

    const pendingRate = createRate(client, { name: 'Shops' });
    expect(await fetchRates(client)).toEqual([]);
    releaseRequest();

    expect(await pendingRate).toMatchObject({ name: 'Shops' });
  });

  it('passes requests through after clearFaults', async () => {
    faults.addFault({ type: 'networkError', count: Infinity });

    faults.clearFaults();

    expect(await fetchRates(client)).toEqual([]);
  });
});
