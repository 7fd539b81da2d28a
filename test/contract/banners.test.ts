import {
  createBanner,
  deleteBanner,
  fetchBanners,
  reorderBanners,
  replaceBannerImage,
  updateBanner,
} from '../../src/services/api/banners';
import { createCategory, deleteCategory } from '../../src/services/api/categories';
import { ANY_MEDIA_PATH, ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { IMAGE_FILE, PDF_FILE } from './requests';
import { setUpStore, STORES } from './stores';

const FIELDS = { targetType: 'url', target: 'https://shop.example/offers', placement: 'both' };

describe.each(STORES)('banners on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const addBanner = (fields = {}, upload = {}) =>
    createBanner(store.admin, { ...FIELDS, ...fields }, { file: IMAGE_FILE, ...upload });

  beforeEach(() => addBanner());

  it('appends a banner', async () => {
    expect(await addBanner()).toEqual({
      ...FIELDS,
      id: 2,
      imageSrc: ANY_MEDIA_PATH,
      position: 1,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it('stores a replayed create once', async () => {
    const banner = await addBanner({}, { idempotencyKey: 'key-1' });

    expect(await addBanner({}, { idempotencyKey: 'key-1' })).toEqual(banner);
  });

  it.each([
    ['url', 'http://shop.example', 'invalid'],
    ['url', '', 'required'],
    ['product', '99', 'not_found'],
    ['category', '99', 'not_found'],
  ])('refuses the %s target "%s"', async (targetType, target, code) => {
    await expectFieldError(addBanner({ targetType, target }), 'target', code);
  });

  it('refuses a file that is not an image', async () => {
    await expectFieldError(addBanner({}, { file: PDF_FILE }), 'file', 'unsupported_type');
  });

  it('changes only the fields sent', async () => {
    expect(await updateBanner(store.admin, 1, { placement: 'app' })).toMatchObject({
      ...FIELDS,
      placement: 'app',
    });
  });

  it('gives a replaced image a new path', async () => {
    const { id, imageSrc } = await addBanner();

    const banner = await replaceBannerImage(store.admin, id, { file: IMAGE_FILE });

    expect(banner.imageSrc).toEqual(ANY_MEDIA_PATH);
    expect(banner.imageSrc).not.toBe(imageSrc);
  });

  it('lists the banners in the order that was set', async () => {
    await addBanner();

    await reorderBanners(store.admin, [2, 1]);

    expect(await fetchBanners(store.manager)).toMatchObject([{ id: 2 }, { id: 1 }]);
  });

  it('refuses an order that omits a banner', async () => {
    await addBanner();

    await expectFieldError(reorderBanners(store.admin, [2]), 'bannerIds', 'invalid');
  });

  it('renumbers the positions after a deletion', async () => {
    await addBanner();

    await deleteBanner(store.admin, 1);

    expect(await fetchBanners(store.admin)).toMatchObject([{ id: 2, position: 0 }]);
  });

  it('refuses to delete the category that a banner opens', async () => {
    const { id } = await createCategory(store.admin, { name: 'Wines' });
    await updateBanner(store.admin, 1, { targetType: 'category', target: String(id) });

    await expectProblem(deleteCategory(store.admin, id), 409, 'in_use');
  });

  it("refuses a manager's writes", async () => {
    await expectProblem(createBanner(store.manager, FIELDS, { file: IMAGE_FILE }), 403, 'forbidden');
    await expectProblem(updateBanner(store.manager, 1, { placement: 'app' }), 403, 'forbidden');
    await expectProblem(deleteBanner(store.manager, 1), 403, 'forbidden');
  });
});
