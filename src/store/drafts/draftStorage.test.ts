import { applyAndroidLimits } from '../../../test/app/androidStorage';
import { buildDraft } from '../../../test/builders';
import { createMemoryStorage } from '../../demo/memoryStorage';
import { openCacheStorage } from '../../services/cacheStorage';
import { createDraftStorage } from './draftStorage';

const OWNER = { baseUrl: 'https://shop.example.com', username: 'marta' };
const KEY_PREFIX = 'draft:https%3A%2F%2Fshop.example.com:marta:';

describe('draft storage', () => {
  let storage, draftStorage;

  beforeEach(() => {
    storage = createMemoryStorage();
    draftStorage = createDraftStorage(storage, OWNER);
  });

  it('reads a draft of format version 1', async () => {
    const draft = {
      id: 'a',
      customerId: 7,
      customerName: 'Casa Quintela',
      customerCreatedAt: '2025-01-15T09:00:00.000000Z',
      brandId: 2,
      zone: 'baleares',
      note: 'Side door',
      lines: [
        { productId: 3, name: 'Bonito', sku: 'MB-1', qty: 12, unitPrice: '8.05', discountPercent: '8.00' },
      ],
      cartLastActivity: null,
      isPossiblySubmitted: false,
      createdAt: '2025-02-01T10:00:00.000Z',
      updatedAt: '2025-02-01T10:05:00.000Z',
    };
    await storage.setItem(`${KEY_PREFIX}a`, JSON.stringify({ version: 1, draft }));

    expect((await draftStorage.readDrafts()).drafts).toEqual([buildDraft(draft)]);
  });

  it('evicts a full cache to save a draft', async () => {
    applyAndroidLimits(storage);
    await openCacheStorage(storage).setItem('products:0', 'x'.repeat(6 * 1024 * 1024));

    await draftStorage.writeDraft(buildDraft());

    expect((await draftStorage.readDrafts()).drafts).toEqual([buildDraft()]);
  });

  it('reads the other drafts if one is corrupt', async () => {
    await draftStorage.writeDraft(buildDraft());
    await storage.setItem(`${KEY_PREFIX}corrupt`, '{"version":');

    expect(await draftStorage.readDrafts()).toEqual({ drafts: [buildDraft()], unreadableCount: 1 });
  });

  it("hides one store's drafts from another", async () => {
    await draftStorage.writeDraft(buildDraft());

    const otherStorage = createDraftStorage(storage, { ...OWNER, baseUrl: 'https://shop.example.com:8443' });

    expect((await otherStorage.readDrafts()).drafts).toEqual([]);
  });
});
