import { createHash, randomUUID } from 'node:crypto';
import { injectFaults } from '../../dev/faults';
import { createFakeBarcodeCamera } from '../../dev/standIns/barcodeCamera';
import { createFakeBiometrics } from '../../dev/standIns/biometrics';
import { createFakeFiles } from '../../dev/standIns/files';
import { createFakeNetwork } from '../../dev/standIns/network';
import { createFakePdfSharing } from '../../dev/standIns/pdfSharing';
import { createFakePhotos } from '../../dev/standIns/photos';
import { createFakePush } from '../../dev/standIns/push';
import { createFakeScreenPrivacy } from '../../dev/standIns/screenPrivacy';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import { createMemoryStorage } from '../../src/demo/memoryStorage';
import { createMemoryStore } from '../../src/demo/memoryStore';
import { createEmptyStoreData, type StoreData } from '../../src/demo/storeData';
import type { DraftOrder } from '../../src/domain/draft';
import { createDraftStorage } from '../../src/store/drafts/draftStorage';
import { buildAccount, buildBrand, buildCustomer, buildProduct } from '../builders';

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** One phone and one in-memory store, which by default has one account, brand, product and customer. */
export function createTestEnvironment(data: Partial<StoreData> = {}) {
  const store = createMemoryStore({
    ...createEmptyStoreData(),
    accounts: [buildAccount()],
    brands: [buildBrand()],
    products: [buildProduct()],
    customers: [buildCustomer()],
    ...data,
  });
  const faults = injectFaults(store.transport);
  const services = {
    transport: faults.transport,
    storage: createMemoryStorage(),
    keychain: createMemoryStorage(),
    network: createFakeNetwork(),
    crypto: {
      generateUuid: () => randomUUID(),
      hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    haptics: { playFeedback: jest.fn() },
    barcodeCamera: createFakeBarcodeCamera(),
    biometrics: createFakeBiometrics(),
    screenPrivacy: createFakeScreenPrivacy(),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    pdfSharing: createFakePdfSharing(),
    push: createFakePush(store),
    getDeviceLanguages: () => ['en'],
  };
  const draftStorage = createDraftStorage(services.storage, {
    baseUrl: DEV_STORE_URL,
    username: store.data.accounts[0].username,
  });

  return {
    store,
    faults,
    services,
    storeDraft: (draft: DraftOrder) => draftStorage.writeDraft(draft),
    readStoredDrafts: async () => (await draftStorage.readDrafts()).drafts,
    disconnectNetwork() {
      faults.addFault({ type: 'networkError', count: Infinity });
      services.network.setConnected(false);
    },
    reconnectNetwork() {
      faults.clearFaults();
      services.network.setConnected(true);
    },
  };
}
