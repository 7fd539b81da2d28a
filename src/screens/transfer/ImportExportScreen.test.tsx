import { screen } from '@testing-library/react-native';
import { DEV_STORE_URL } from '../../../dev/storeUrl';
import { pressButton, pressControl } from '../../../test/app/actions';
import { goToMenuScreen, openMenuScreen } from '../../../test/app/catalog';
import { launchFreshInstall, launchSignedIn } from '../../../test/app/launch';
import { buildAccount } from '../../../test/builders';
import { DownloadError } from '../../services/device/files';

async function openImportExport(data = {}) {
  jest.setSystemTime(new Date('2025-05-20T10:00:00Z'));
  return (await openMenuScreen('Import and export', data)).services;
}

describe('an export', () => {
  it.each([
    ['products', 'Products-2025-05-20.xlsx'],
    ['customers', 'Customers-2025-05-20.xlsx'],
  ])('of %s opens the share sheet', async (resource, fileName) => {
    const { files } = await openImportExport();

    await pressButton(new RegExp(`^Export ${resource}`));

    expect(files.downloads).toMatchObject([{ url: `${DEV_STORE_URL}/${resource}/export` }]);
    expect(files.sharedUris).toEqual([`file:///cache/${fileName}`]);
  });

  it('says that there is no connection if its download gets no reply', async () => {
    const { files } = await openImportExport();
    jest.spyOn(files, 'downloadFile').mockRejectedValue(new DownloadError('timeout', null));

    await pressButton(/^Export products/);

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('the export of orders', () => {
  it('takes a preset range', async () => {
    const { files } = await openImportExport();
    await pressButton(/^Export orders/);
    await pressControl('radio', 'Last quarter');

    await pressButton('Export');

    expect(files.downloads[0].url).toBe(`${DEV_STORE_URL}/orders/export?from=2025-01-01&to=2025-03-31`);
  });

  it.each([
    ['12 May', '28 May'],
    ['28 May', '12 May'],
  ])('takes the range of a tap on %s and one on %s', async (firstDay, secondDay) => {
    const { files } = await openImportExport();
    await pressButton(/^Export orders/);
    await pressButton(/^Dates/);
    await pressButton(firstDay);
    await pressButton(secondDay);
    await pressButton('Use 12 May – 28 May');

    await pressButton('Export');

    expect(files.downloads[0].url).toBe(`${DEV_STORE_URL}/orders/export?from=2025-05-12&to=2025-05-28`);
  });
});

describe('import and export', () => {
  it('are not offered to a manager', async () => {
    await launchSignedIn({ accounts: [buildAccount({ role: 'shop_manager' })] });

    await pressControl('tab', /^More/);

    expect(screen.getByText('Store settings')).toBeOnTheScreen();
    expect(screen.queryByText('Import and export')).toBeNull();
  });

  it('are declined after a 403', async () => {
    const { files } = await openImportExport();
    jest.spyOn(files, 'downloadFile').mockRejectedValue(new DownloadError('status 403', 403));

    await pressButton(/^Export products/);

    expect(screen.getByText('Only for administrators')).toBeOnTheScreen();
  });

  it('are declined in the demo', async () => {
    await launchFreshInstall();
    await pressButton('View demo');

    await goToMenuScreen('Import and export');

    expect(screen.getByText('Not available in the demo')).toBeOnTheScreen();
  });
});
