import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl } from '../../../test/app/actions';
import { goToMenuScreen, openMenuScreen, waitForReconnection } from '../../../test/app/catalog';
import { launchFreshInstall, restartApp } from '../../../test/app/launch';
import { waitUntilCached } from '../../../test/app/queryCache';
import { buildAccount, buildBrandDocument } from '../../../test/builders';
import { DownloadError } from '../../services/device/files';

const UPLOAD = { method: 'POST', path: '/brands/1/documents' } as const;
const PDF_FILE = { uri: 'file:///picked/1.pdf', name: 'Prices 2025.pdf', type: 'application/pdf', size: 900 };

async function openDocuments(data = {}) {
  const environment = await openMenuScreen('Brands', { documents: [buildBrandDocument()], ...data });
  await pressButton(/^Valdeluna/);
  return environment;
}

async function pickFirstDocument(overrides = {}) {
  const environment = await openDocuments({ documents: [] });
  environment.services.files.pickedFile = { ...PDF_FILE, ...overrides };
  await pressButton('Add PDF');
  return environment;
}

function expectReadOnlyDocuments() {
  expect(getButton('Open Spring catalogue')).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^(Add|Delete)/ })).toBeNull();
}

describe('a new document', () => {
  it('is listed with its title, type and size', async () => {
    await pickFirstDocument();
    await fillField('Title', 'Trade prices');
    await pressControl('radio', 'Rate sheet');

    await pressButton('Upload');

    expect(getButton('Open Trade prices')).toHaveTextContent(/Rate sheet · 0.1 MB/);
  });

  it('is refused over 50 MB before any upload', async () => {
    await pickFirstDocument({ size: 52_428_801 });

    expect(screen.getByText('This file is too large. The most is 50 MB.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
  });

  it('can be replaced with another file if it is not a PDF', async () => {
    const { services } = await pickFirstDocument({ uri: 'file:///picked/notes', type: 'text/plain' });
    await pressButton('Upload');
    expect(screen.getByText('This file is not a PDF.')).toBeOnTheScreen();
    services.files.pickedFile = PDF_FILE;

    await pressButton('Choose another file');
    await pressButton('Upload');

    expect(getButton('Open Prices 2025')).toBeOnTheScreen();
  });

  it.each(['networkError', 'lostReply'])('is stored once when retried after a %s', async (type) => {
    const { store, faults } = await pickFirstDocument();
    faults.addFault({ ...UPLOAD, type });
    await pressButton('Upload');
    await waitForReconnection();

    await pressButton('Upload');

    expect(store.data.documents).toMatchObject([{ title: 'Prices 2025' }]);
  });
});

describe('a brand’s documents', () => {
  it('open in the share sheet, with the token in a header', async () => {
    const { services } = await openDocuments();

    await pressButton('Open Spring catalogue');

    expect(services.files.downloads).toMatchObject([
      {
        url: expect.stringMatching(/\/documents\/catalogue\.pdf$/),
        headers: { Authorization: expect.stringMatching(/^Bearer ./) },
      },
    ]);
    expect(services.files.sharedUris).toEqual(['file:///cache/Spring-catalogue.pdf']);
  });

  it('open in the demo from the app’s own assets', async () => {
    const { services } = await launchFreshInstall();
    await pressButton('View demo');
    await goToMenuScreen('Brands');
    await pressButton(/^Valdeluna/);

    await pressButton('Open Trade prices');

    expect(services.files.downloads).toMatchObject([{ url: expect.not.stringContaining('https:') }]);
  });

  it('say why one did not open', async () => {
    const { services } = await openDocuments();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new DownloadError('status 404', 404));

    await pressButton('Open Spring catalogue');

    expect(screen.getByText('It is no longer in the store.')).toBeOnTheScreen();
  });

  it('sign out if a download answers 401', async () => {
    const { services, faults } = await openDocuments();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new DownloadError('status 401', 401));
    faults.addFault({ type: 'problem', status: 401, code: 'unauthorized', count: Infinity });

    await pressButton('Open Spring catalogue');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('are deleted after a confirmation', async () => {
    await openDocuments();

    await pressButton('Delete Spring catalogue');
    await pressButton('Delete');

    expect(screen.getByText(/^No documents yet/)).toBeOnTheScreen();
  });

  it('show their cache after an offline restart, with writes disabled', async () => {
    const environment = await openDocuments();
    await waitUntilCached(environment, 'Spring catalogue');
    environment.faults.addFault({ type: 'networkError', count: Infinity });
    await restartApp(environment);

    await goToMenuScreen('Brands');
    await pressButton(/^Valdeluna/);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Add PDF')).toBeDisabled();
    expect(getButton('Delete Spring catalogue')).toBeDisabled();
  });

  it('are read-only for a manager', async () => {
    await openDocuments({ accounts: [buildAccount({ role: 'shop_manager' })] });

    expectReadOnlyDocuments();
  });

  it('become read-only after a 403', async () => {
    const { store } = await openDocuments();
    store.data.accounts[0].role = 'shop_manager';

    await pressButton('Delete Spring catalogue');
    await pressButton('Delete');

    expectReadOnlyDocuments();
  });
});
