import { applyAndroidLimits } from '../../../test/app/androidStorage';
import { createTestEnvironment } from '../../../test/app/environment';
import { openTestSession } from '../../../test/app/session';
import { BUILD_TIMESTAMP, buildProduct } from '../../../test/builders';
import { updateRecord } from '../../demo/records';
import { selectIsCatalogReady, selectProduct, selectProducts } from './selectors';
import { mergeProducts } from './slice';

function createCatalogEnvironment(productCount) {
  return createTestEnvironment({
    products: Array.from({ length: productCount }, (_, index) => buildProduct({ id: index + 1 })),
  });
}

async function openSyncedSession(environment) {
  const session = await openTestSession(environment);
  await session.syncCatalog();
  return session;
}

function countProducts({ store }) {
  return selectProducts(store.getState()).length;
}

function listProductRequests({ faults }) {
  return faults.requests.filter(({ path }) => path === '/products');
}

describe('a sync', () => {
  it('asks only for what changed after the stored checkpoint', async () => {
    const environment = createCatalogEnvironment(3);
    await openSyncedSession(environment);

    await openSyncedSession(environment);

    expect(listProductRequests(environment).at(-1).params.updated_since).toBe(BUILD_TIMESTAMP);
  });

  it('reads each of 1,200 rows with one updatedAt once', async () => {
    expect(countProducts(await openSyncedSession(createCatalogEnvironment(1_200)))).toBe(1_200);
  });

  it("still fetches an earlier change after a write's reply was merged", async () => {
    const environment = createCatalogEnvironment(2);
    const { data } = environment.store;
    const session = await openSyncedSession(environment);
    updateRecord(data, data.products[0], { price: '1.00' });
    updateRecord(data, data.products[1], { price: '2.00' });
    session.store.dispatch(mergeProducts([{ ...data.products[1] }]));

    await session.syncCatalog();

    expect(selectProduct(session.store.getState(), 1).price).toBe('1.00');
  });

  it("fails on a captive portal's page and keeps the catalog", async () => {
    const environment = createCatalogEnvironment(3);
    const session = await openSyncedSession(environment);
    environment.faults.addFault({
      type: 'rawResponse',
      status: 200,
      body: '<html>Sign in</html>',
      count: Infinity,
    });

    await expect(session.syncCatalog()).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(countProducts(await openTestSession(environment))).toBe(3);
  });
});

describe('a connection that drops on page 3', () => {
  let environment, session;

  beforeEach(async () => {
    environment = createCatalogEnvironment(1_200);
    environment.faults.addFault({ type: 'networkError', path: '/products', skipCount: 2 });
    session = await openTestSession(environment);
    await expect(session.syncCatalog()).rejects.toMatchObject({ code: 'no_connection' });
  });

  it('does not pass the partial catalog off as complete', async () => {
    const { store } = await openTestSession(environment);

    expect(selectIsCatalogReady(store.getState())).toBe(false);
  });

  it('costs the next sync only that page', async () => {
    await session.syncCatalog();

    expect(countProducts(session)).toBe(1_200);
    expect(listProductRequests(environment)).toHaveLength(4);
  });

  it('loses nothing across a restart', async () => {
    expect(countProducts(await openSyncedSession(environment))).toBe(1_200);
  });
});

describe('the stored catalog', () => {
  it("loads after a restart although it is over Android's 2 MB", async () => {
    const environment = createCatalogEnvironment(10_000);
    applyAndroidLimits(environment.services.storage);
    await openSyncedSession(environment);

    expect(countProducts(await openTestSession(environment))).toBe(10_000);
  });

  it('is fetched whole after a restart if it did not fit in 6 MB', async () => {
    const environment = createCatalogEnvironment(26_000);
    applyAndroidLimits(environment.services.storage);
    await openSyncedSession(environment);

    expect(countProducts(await openSyncedSession(environment))).toBe(26_000);
  });

  it('is written once by a sync whose pages share chunks', async () => {
    const environment = createCatalogEnvironment(1_200);
    const { data } = environment.store;
    updateRecord(data, data.products[0], { price: '1.00' });
    const setItem = jest.spyOn(environment.services.storage, 'setItem');

    await openSyncedSession(environment);

    expect(countProducts(await openTestSession(environment))).toBe(1_200);
    expect(setItem.mock.calls.filter(([key]) => key === 'cache:1:products:0')).toHaveLength(1);
  });

  it('still receives changes after a sync failed between its pages', async () => {
    const environment = createCatalogEnvironment(1_200);
    environment.faults.addFault({ type: 'networkError', path: '/products', skipCount: 1 });
    const session = await openTestSession(environment);
    await expect(session.syncCatalog()).rejects.toMatchObject({ code: 'no_connection' });

    session.store.dispatch(mergeProducts([buildProduct({ id: 2_000, price: '3.00' })]));

    expect(selectProduct((await openTestSession(environment)).store.getState(), 2_000).price).toBe('3.00');
  });

  it('is repaired by the next sync if a chunk is corrupt', async () => {
    const environment = createCatalogEnvironment(250);
    await openSyncedSession(environment);
    await openTestSession(environment);
    await environment.services.storage.setItem('cache:1:products:1', '[{"id":');

    expect(countProducts(await openSyncedSession(environment))).toBe(250);
  });
});
