import type { StoreData } from '../../src/demo/storeData';
import { buildOrder } from '../builders';
import { advanceClock, runExternalEvent } from './actions';
import { storeCredentials } from './credentials';
import { createTestEnvironment, type TestEnvironment } from './environment';
import { launchToHome } from './launch';

/** A signed-in phone whose stream is enabled, and a store with the orders 1 and 2. */
export async function createLiveEnvironment(data: Partial<StoreData> = {}) {
  const environment = createTestEnvironment({ orders: [buildOrder(), buildOrder({ id: 2 })], ...data });
  environment.services.push.isStreamEnabled = true;
  await storeCredentials(environment);
  return environment;
}

export async function launchWithStream(data: Partial<StoreData> = {}) {
  const environment = await createLiveEnvironment(data);
  await launchToHome(environment);
  return environment;
}

export function fireOrderNotification({ services }: TestEnvironment, orderId = 1) {
  return services.push.fireNotification({
    type: 'order_created',
    resourceId: orderId,
    title: `New order #${orderId}`,
    body: 'Casa Quintela · €20.00',
  });
}

/** Raises an event in the store, and waits for the live refresh that follows. */
export async function raiseStoreEvent(raiseEvent: () => unknown) {
  await runExternalEvent(raiseEvent);
  await advanceClock(300);
}
