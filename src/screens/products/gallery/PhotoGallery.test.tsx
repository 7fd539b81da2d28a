import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../../../test/app/actions';
import {
  fillNewProduct,
  openProductEditor,
  openProductList,
  waitForReconnection,
} from '../../../../test/app/catalog';
import type { TestEnvironment } from '../../../../test/app/environment';

const UPLOAD = { method: 'POST', path: /\/images$/ } as const;

/** Returns the picked files behind the images of the store's first product. */
function listStoredPhotoUris({ store }: TestEnvironment) {
  return store.data.products[0].images.map(({ src }) =>
    store.transport.resolveUrl(`https://shop.example${src}`),
  );
}

async function takePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) await pressButton('Camera');
}

async function openProductWithTwoPhotos() {
  const environment = await openProductEditor();
  await takePhotos(2);
  await pressButton('Save changes');
  await pressButton(/^Product 1/);
  return environment;
}

describe('product photos', () => {
  it('acceptance check 9: two camera photos are saved to the product, and a tap opens the zoom view', async () => {
    const { store } = await openProductWithTwoPhotos();

    await pressButton('Zoom in on photo 2');

    expect(store.data.products[0].images).toHaveLength(2);
    expect(screen.getByLabelText('Photo viewer')).toHaveTextContent(/Photo 2 of 2/);
  });

  it('are reordered with buttons', async () => {
    const environment = await openProductWithTwoPhotos();
    await pressButton('Reorder');
    await pressButton('Move up: Photo 2 of 2');
    await pressButton('Done');

    await pressButton('Save changes');

    expect(listStoredPhotoUris(environment)).toEqual(['file:///photos/2.jpg', 'file:///photos/1.jpg']);
  });

  it('are deleted on save', async () => {
    const environment = await openProductWithTwoPhotos();
    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await pressButton('Save changes');

    expect(listStoredPhotoUris(environment)).toEqual(['file:///photos/2.jpg']);
  });

  it('stop at ten', async () => {
    const { services } = await openProductEditor();
    services.photos.librarySelectionCount = 11;

    await pressButton('Library');

    expect(screen.getByText('Photos · 10 of 10')).toBeOnTheScreen();
    expect(screen.getByText(/^A product can have at most 10 photos/)).toBeOnTheScreen();
  });

  it('offer the system settings if the camera is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { services } = await openProductEditor();
    services.photos.isCameraPermissionGranted = false;

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a failed upload', () => {
  it('is retried without creating the new product again', async () => {
    const environment = await openProductList({ products: [] });
    await fillNewProduct();
    await takePhotos(2);
    environment.faults.addFault({ ...UPLOAD, type: 'networkError', skipCount: 1 });
    await pressButton('Create product');
    expect(screen.getByText('The product is saved, but a photo was not sent')).toBeOnTheScreen();
    await waitForReconnection();

    await pressButton('Save changes');

    expect(environment.store.data.products).toHaveLength(1);
    expect(listStoredPhotoUris(environment)).toEqual(['file:///photos/1.jpg', 'file:///photos/2.jpg']);
  });

  it('adds no duplicate if only its reply was lost', async () => {
    const { store, faults } = await openProductEditor();
    await takePhotos(1);
    faults.addFault({ ...UPLOAD, type: 'lostReply' });
    await pressButton('Save changes');
    await waitForReconnection();

    await pressButton('Save changes');

    expect(screen.getByText('Product saved')).toBeOnTheScreen();
    expect(store.data.products[0].images).toHaveLength(1);
  });
});
