import { screen } from '@testing-library/react-native';
import {
  fillField,
  getButton,
  pressButton,
  runExternalEvent,
  selectOption,
} from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { resumeDraft, reviewDraft } from '../../../../test/app/ordering';
import { buildCustomer, buildDraft, buildDraftLine, buildProduct } from '../../../../test/builders';
import { updateRecord } from '../../../demo/records';

const DRAFT = buildDraft({ lines: [buildDraftLine({ qty: 3 })] });
const ORDER_REQUEST = { method: 'POST', path: '/orders' };

async function openReview(data = {}) {
  const environment = await launchSignedIn({ drafts: [DRAFT], ...data });
  await reviewDraft();
  return environment;
}

describe('a successful submit', () => {
  it('stores the order with its zone and note', async () => {
    const { store } = await openReview();
    await selectOption('Delivery zone', 'Balearic Islands');
    await fillField('Note', 'Side door');

    await pressButton('Submit order');

    expect(screen.getByText('Order placed')).toBeOnTheScreen();
    expect(store.data.orders).toMatchObject([{ total: '60.00', zone: 'baleares', note: 'Side door' }]);
  });

  it('deletes the draft', async () => {
    const { readStoredDrafts } = await openReview();

    await pressButton('Submit order');

    expect(await readStoredDrafts()).toEqual([]);
  });

  it('counts a quantity that is still being typed', async () => {
    const { store } = await openReview();
    await fillField('Quantity of Product 1', '7');

    await pressButton('Submit order');

    expect(store.data.orders).toMatchObject([{ lines: [{ qty: 7 }] }]);
  });

  it('stores the draft as possibly submitted before the request is answered', async () => {
    const { faults, readStoredDrafts } = await openReview();
    faults.addFault({ ...ORDER_REQUEST, type: 'delay', until: new Promise(() => {}) });

    await pressButton('Submit order');

    expect(await readStoredDrafts()).toMatchObject([{ isPossiblySubmitted: true }]);
  });
});

describe('a double tap on Review', () => {
  it('does not reach the Submit button that takes its position', async () => {
    const { store } = await launchSignedIn({ drafts: [DRAFT] });
    await resumeDraft();

    await pressButton('Review');
    await pressButton('Submit order');

    expect(store.data.orders).toEqual([]);
  });
});

describe('a disabled Submit', () => {
  it.each([
    ['Activate this customer to submit the order', { customers: [buildCustomer({ status: 'pending' })] }],
    [
      'This customer cannot receive orders in Peninsula',
      { customers: [buildCustomer({ allowedZones: ['canarias'] })] },
    ],
    ['Remove 1 product that is no longer sold', { products: [buildProduct({ status: 'draft' })] }],
  ])('says "%s"', async (expectedReason, data) => {
    await launchSignedIn({ drafts: [DRAFT], ...data });

    await resumeDraft();

    expect(getButton('Submit')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('is enabled once staff activate the customer from the builder', async () => {
    await launchSignedIn({ drafts: [DRAFT], customers: [buildCustomer({ status: 'pending' })] });
    await resumeDraft();

    await pressButton('Activate');

    expect(getButton('Submit')).toBeEnabled();
  });

  it('says that there is no connection', async () => {
    const { disconnectNetwork } = await openReview();

    await runExternalEvent(disconnectNetwork);

    expect(getButton('Submit order')).toBeDisabled();
    expect(screen.getByText('No connection. The draft is saved to submit later.')).toBeOnTheScreen();
  });
});

describe('a price that changed since the last sync', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await openReview());
    updateRecord(store.data, store.data.products[0], { price: '22.00' });
    await pressButton('Submit order');
  });

  it('is shown, and no order is stored', () => {
    expect(screen.getByText('€20.00 → €22.00')).toBeOnTheScreen();
    expect(store.data.orders).toEqual([]);
  });

  it('is ordered once staff accept the new total', async () => {
    await pressButton('Submit for €66.00');

    expect(store.data.orders).toMatchObject([{ total: '66.00' }]);
  });
});

describe('a stock shortage', () => {
  let environment;

  beforeEach(async () => {
    environment = await openReview({ products: [buildProduct({ stock: 2 })] });
    await pressButton('Submit order');
  });

  it('names the short lines', () => {
    expect(screen.getByText('2 of 3 in stock')).toBeOnTheScreen();
  });

  it('stays marked on its line', async () => {
    await pressButton('Back to the order');

    expect(screen.getByText('Only 2 left')).toBeOnTheScreen();
  });

  it('becomes a backorder once staff confirm it', async () => {
    await pressButton('Submit as a backorder');

    expect(environment.store.data.products[0].stock).toBe(-1);
  });

  it('is a definite answer, which clears the possibly submitted mark', async () => {
    await pressButton('Back to the order');

    expect(await environment.readStoredDrafts()).toMatchObject([{ isPossiblySubmitted: false }]);
  });
});
