import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushPendingWork,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../test/app/actions';
import { openMenuScreen, waitForReconnection } from '../../../test/app/catalog';
import { buildProduct } from '../../../test/builders';

// The in-memory store reads no files, so these tests inject the replies. e2e/transfer.test.ts uses the server's.
const IMPORT = { method: 'POST', path: '/products/import' } as const;

const EMPTY_REPORT = {
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  created: [],
  updated: [],
  skipped: [],
  ignoredColumns: [],
  newBrands: [],
  newCategories: [],
  newRates: [],
};
const PRICE_CHANGE = { field: 'price', oldValue: '12.50', newValue: '13.90' };
const REPORT = {
  ...EMPTY_REPORT,
  createdCount: 1,
  updatedCount: 1,
  created: [{ rowNumber: 3, key: 'MB-1', name: 'Atún claro' }],
  updated: [{ rowNumber: 2, key: 'VL-2000', name: 'Picual 1 l', changes: [PRICE_CHANGE] }],
};

let environment;

function queueReport(body) {
  environment.faults.addFault({ ...IMPORT, type: 'rawResponse', status: 200, body });
}

function queueErrors(errors) {
  environment.faults.addFault({
    ...IMPORT,
    type: 'problem',
    status: 422,
    code: 'import_failed',
    extensions: { errors },
  });
}

async function previewFile(report = REPORT) {
  queueReport(report);
  await pressButton('Choose a file');
}

function listSentParams() {
  return environment.faults.requests.filter(({ path }) => path === IMPORT.path).map(({ params }) => params);
}

beforeEach(async () => {
  environment = await openMenuScreen('Import and export');
  environment.services.files.pickedFile = { uri: 'file:///picked/1', name: 'prices.csv', type: 'text/csv' };
  await pressButton(/^Import products/);
});

describe('the import preview', () => {
  it('shows a change with its old and new value', async () => {
    await previewFile();

    expect(screen.getByText('Row 2 · VL-2000')).toBeOnTheScreen();
    expect(screen.getByText('Price: €12.50 → €13.90')).toBeOnTheScreen();
  });

  it('gives the reason for a skipped row', async () => {
    await previewFile({ ...REPORT, skippedCount: 1, skipped: [{ rowNumber: 4, reason: 'grouped_product' }] });

    expect(screen.getByText('A group of products, with no price of its own.')).toBeOnTheScreen();
  });

  it('lists the ignored columns', async () => {
    await previewFile({ ...REPORT, ignoredColumns: ['Aisle', 'Shelf', 'Weight', 'Notes'] });

    await pressButton('View');

    expect(screen.getByText('Aisle, Shelf, Weight, Notes')).toBeOnTheScreen();
  });

  it('counts the rows that the store did not list', async () => {
    await previewFile({ ...REPORT, createdCount: 2_337 });

    expect(screen.getByText('And 2,336 more, not listed here.')).toBeOnTheScreen();
  });

  it('cannot be confirmed if nothing changes', async () => {
    await previewFile({ ...EMPTY_REPORT, unchangedCount: 2 });

    expect(getButton('Nothing to change')).toBeDisabled();
  });

  it('keeps the file for a retry after a failed upload', async () => {
    environment.faults.addFault({ ...IMPORT, type: 'networkError' });
    await previewFile();
    await waitForReconnection();

    await pressButton('Check the file again');

    expect(getButton('Import 2 products')).toBeEnabled();
  });
});

describe('a refused file', () => {
  it.each([
    [{ rowNumber: 7, field: 'ean', code: 'rounded_by_spreadsheet' }, 'Row 7 · EAN', /^A spreadsheet rounded/],
    [{ rowNumber: 3, field: 'brand', code: 'required' }, 'Row 3 · Brand', /^A new product needs a brand/],
    [
      { rowNumber: 2, field: 'rate:Shops', code: 'ambiguous_number' },
      'Row 2 · Rate: Shops',
      /thousands or decimals/,
    ],
    [
      { rowNumber: 9, field: 'name', code: 'missing_column' },
      'Row 9 · Name',
      /^This row is not in the store/,
    ],
    [{ field: 'file', code: 'invalid_encoding' }, 'File', /Save it as “CSV UTF-8”/],
  ])('names the cell and the cause of %j', async (error, title, message) => {
    queueErrors([error]);

    await pressButton('Choose a file');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('lists once an error that several rows share', async () => {
    queueErrors([2, 3, 4, 9].map((rowNumber) => ({ rowNumber, field: 'brand', code: 'required' })));

    await pressButton('Choose a file');

    expect(screen.getByText('4 rows · Brand')).toBeOnTheScreen();
    expect(screen.getByText('Rows 2–4, 9')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  beforeEach(() => previewFile());

  it('is sent only on confirmation, with the options of its last preview', async () => {
    environment.faults.addFault({ ...IMPORT, type: 'rawResponse', status: 200, body: REPORT, count: 3 });
    fireEvent(screen.getByLabelText('Update stock'), 'valueChange', true);
    await flushPendingWork();
    await pressButton(/^Brand for new products/);
    await pressControl('radio', 'Valdeluna');

    await pressButton('Import 2 products');

    expect(listSentParams()).toEqual([
      { dry_run: 'true' },
      { dry_run: 'true', update_stock: 'true' },
      { dry_run: 'true', update_stock: 'true', default_brand_id: '1' },
      { update_stock: 'true', default_brand_id: '1' },
    ]);
  });

  it('brings its products to the list', async () => {
    queueReport(REPORT);
    environment.store.data.products.push(
      buildProduct({ id: 2, name: 'Atún claro', updatedAt: '2030-01-01T00:00:00.000000Z' }),
    );

    await pressButton('Import 2 products');
    await pressButton('Done');
    await pressButton('Back');
    await pressControl('tab', 'Products');

    expect(getButton(/^Atún claro/)).toBeOnTheScreen();
  });

  it('says that it may be stored if its reply is lost', async () => {
    environment.faults.addFault({ ...IMPORT, type: 'lostReply' });

    await pressButton('Import 2 products');

    expect(screen.getByText('The store did not confirm the import')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Import 2 products')).toBeDisabled();
  });

  it('is declined after a 403', async () => {
    environment.faults.addFault({ ...IMPORT, type: 'problem', status: 403, code: 'forbidden' });

    await pressButton('Import 2 products');

    expect(screen.getByText('Only for administrators')).toBeOnTheScreen();
  });
});
