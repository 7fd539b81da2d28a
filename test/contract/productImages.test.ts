import { createBrand } from '../../src/services/api/brands';
import {
  createProduct,
  deleteProductImage,
  fetchProduct,
  fetchProductPage,
  reorderProductImages,
  uploadProductImage,
} from '../../src/services/api/products';
import { ANY_MEDIA_PATH, expectFieldError, expectProblem } from './assertions';
import { IMAGE_FILE, NEW_BRAND, NEW_PRODUCT, PDF_FILE } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('product images on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const uploadImage = (overrides = {}) =>
    uploadProductImage(store.manager, 1, { file: IMAGE_FILE, ...overrides });

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, NEW_PRODUCT);
    await uploadImage();
    await uploadImage();
  });

  it('appends an image', async () => {
    expect(await uploadImage()).toEqual({
      id: 3,
      src: ANY_MEDIA_PATH,
      thumbnailSrc: ANY_MEDIA_PATH,
      position: 2,
    });
  });

  it('reports an upload as a change to the product', async () => {
    const { updatedAt } = await fetchProduct(store.manager, 1);

    await uploadImage();

    expect((await fetchProductPage(store.manager, { updated_since: updatedAt })).items).toHaveLength(1);
  });

  it('stores a replayed upload once', async () => {
    const image = await uploadImage({ idempotencyKey: 'key-1' });

    expect(await uploadImage({ idempotencyKey: 'key-1' })).toEqual(image);
    expect((await fetchProduct(store.manager, 1)).images).toHaveLength(3);
  });

  it('refuses an eleventh image', async () => {
    await Promise.all(Array.from({ length: 8 }, () => uploadImage()));

    await expectFieldError(uploadImage(), 'file', 'too_many');
  });

  it('refuses a file that is not an image', async () => {
    await expectFieldError(uploadImage({ file: PDF_FILE }), 'file', 'unsupported_type');
  });

  it('reorders the images', async () => {
    expect((await reorderProductImages(store.manager, 1, [2, 1])).images).toMatchObject([
      { id: 2, position: 0 },
      { id: 1, position: 1 },
    ]);
  });

  it.each([[[2]], [[2, 2]], [[2, 1, 99]]])('refuses the order %j', async (imageIds) => {
    await expectFieldError(reorderProductImages(store.manager, 1, imageIds), 'imageIds', 'invalid');
  });

  it('renumbers the positions after a deletion', async () => {
    await deleteProductImage(store.manager, 1, 1);

    expect((await fetchProduct(store.manager, 1)).images).toMatchObject([{ id: 2, position: 0 }]);
  });

  it('answers not_found for the deletion of an unknown image', async () => {
    await expectProblem(deleteProductImage(store.manager, 1, 99), 404, 'not_found');
  });
});
