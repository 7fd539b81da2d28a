import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl, selectOption } from '../../../test/app/actions';
import { goToMenuScreen, openMenuScreen, waitForReconnection } from '../../../test/app/catalog';
import { restartApp } from '../../../test/app/launch';
import { waitUntilCached } from '../../../test/app/queryCache';
import { buildAccount, buildBanner, buildCategory } from '../../../test/builders';

const CREATE = { method: 'POST', path: '/banners' } as const;

async function openBanners(data = {}) {
  const banners = [
    buildBanner(),
    buildBanner({ id: 2, position: 1, targetType: 'url', target: 'https://shop.example.com/offers' }),
  ];
  const environment = await openMenuScreen('Store settings', { banners, ...data });
  await pressButton(/^Banners/);
  return environment;
}

/** Opens a store without banners, and fills the editor of its first one. */
async function fillFirstBanner(address = 'shop.example.com/sale') {
  const environment = await openBanners({ banners: [] });
  await pressButton('Add banner');
  await pressButton('Library');
  await pressControl('radio', 'Web page');
  await fillField('Web address', address);
  return environment;
}

function listBannerLabels() {
  return screen.getAllByRole('button', { name: /^Banner: / }).map(({ props }) => props.accessibilityLabel);
}

function expectReadOnlyEditor() {
  expect(screen.getByText('Only an administrator can change this.')).toBeOnTheScreen();
  expect(getButton('Shown in: App and web')).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^(Save|Delete|Library)/ })).toBeNull();
}

describe('the banners list', () => {
  it('says what banners are for while it is empty', async () => {
    await openBanners({ banners: [] });

    expect(screen.getByText(/^Add one to promote a product/)).toBeOnTheScreen();
  });

  it('saves a move', async () => {
    const { store } = await openBanners();

    await pressButton('Move down: Product 1');

    expect(store.data.banners).toMatchObject([{ id: 2 }, { id: 1 }]);
  });

  it('shows a move before the store answers', async () => {
    const { faults } = await openBanners();
    faults.addFault({ path: '/banners/order', type: 'delay', delayMs: 5_000 });

    await pressButton('Move down: Product 1');

    expect(listBannerLabels()).toEqual(['Banner: shop.example.com/offers', 'Banner: Product 1']);
  });

  it('reverts a move that fails, and says why', async () => {
    const { faults } = await openBanners();
    faults.addFault({ path: '/banners/order', type: 'problem', status: 503, code: 'store_busy' });

    await pressButton('Move down: Product 1');

    expect(listBannerLabels()).toEqual(['Banner: Product 1', 'Banner: shop.example.com/offers']);
    expect(screen.getByText(/^The store is busy/)).toBeOnTheScreen();
  });

  it('shows its cache after an offline restart, with writes disabled', async () => {
    const environment = await openBanners();
    await waitUntilCached(environment, 'shop.example.com/offers');
    environment.faults.addFault({ type: 'networkError', count: Infinity });
    await restartApp(environment);

    await goToMenuScreen('Store settings');
    await pressButton(/^Banners/);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Add banner')).toBeDisabled();
    expect(getButton('Move down: Product 1')).toBeDisabled();
  });

  it('offers a manager no write', async () => {
    await openBanners({ accounts: [buildAccount({ role: 'shop_manager' })] });

    expect(listBannerLabels()).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^(Add|Move)/ })).toBeNull();
  });
});

describe('a new banner', () => {
  it('is created with its product, placement and position', async () => {
    const { store } = await openBanners();
    await pressButton('Add banner');
    await pressButton('Library');
    await pressButton('Product');
    await pressControl('radio', /^Product 1/);
    await selectOption('Shown in', 'App only');
    await selectOption('Position', '1 of 3');

    await pressButton('Create banner');

    expect(store.data.banners[0]).toMatchObject({
      id: 3,
      targetType: 'product',
      target: '1',
      placement: 'app',
    });
  });

  it('needs an image and a target', async () => {
    await openBanners();
    await pressButton('Add banner');

    await pressButton('Create banner');

    expect(screen.getByText('Add an image.')).toBeOnTheScreen();
    expect(screen.getByText('Choose what the banner opens.')).toBeOnTheScreen();
  });

  it('refuses an http address', async () => {
    await fillFirstBanner('http://shop.example.com');

    await pressButton('Create banner');

    expect(screen.getByText(/^Enter a secure address/)).toBeOnTheScreen();
  });

  it('keeps its image for a retry after a failed upload', async () => {
    const { store, faults } = await fillFirstBanner();
    faults.addFault({ ...CREATE, type: 'networkError' });
    await pressButton('Create banner');
    await waitForReconnection();

    await pressButton('Create banner');

    expect(listBannerLabels()).toEqual(['Banner: shop.example.com/sale']);
    expect(store.data.uploads).toMatchObject([{ uri: 'file:///photos/1.jpg' }]);
  });

  it('is stored once, with the later edits, if the reply to its create is lost', async () => {
    const { store, faults } = await fillFirstBanner();
    faults.addFault({ ...CREATE, type: 'lostReply' });
    await pressButton('Create banner');
    await waitForReconnection();
    await fillField('Web address', 'shop.example.com/new');
    await pressButton('Library');

    await pressButton('Create banner');

    expect(store.data.banners).toMatchObject([
      { target: 'https://shop.example.com/new', imageSrc: '/media/upload-2.jpeg' },
    ]);
  });
});

describe('the banner editor', () => {
  async function openEditor(data = {}) {
    const environment = await openBanners(data);
    await pressButton('Banner: Product 1');
    return environment;
  }

  it('changes the target to a category', async () => {
    await openEditor({ categories: [buildCategory({ name: 'Olive oils' })] });
    await pressControl('radio', 'Category');
    await pressButton('Category');
    await pressControl('radio', 'Olive oils');

    await pressButton('Save changes');

    expect(getButton('Banner: Olive oils')).toBeOnTheScreen();
  });

  it('deletes the banner after a confirmation', async () => {
    await openEditor();

    await pressButton('Delete banner');
    await pressButton('Delete');

    expect(listBannerLabels()).toEqual(['Banner: shop.example.com/offers']);
  });

  it('is read-only for a manager', async () => {
    await openEditor({ accounts: [buildAccount({ role: 'shop_manager' })] });

    expectReadOnlyEditor();
  });

  it('becomes read-only after a 403', async () => {
    const { store } = await openEditor();
    await selectOption('Shown in', 'Web only');
    store.data.accounts[0].role = 'shop_manager';

    await pressButton('Save changes');

    expectReadOnlyEditor();
  });
});
