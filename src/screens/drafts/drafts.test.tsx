import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { launchSignedIn, restartApp } from '../../../test/app/launch';
import { signIn, TEST_PASSWORD } from '../../../test/app/login';
import { getQuantityField, getTotal, resumeDraft, reviewDraft, startOrder } from '../../../test/app/ordering';
import {
  BUILD_TIMESTAMP,
  buildAccount,
  buildCustomer,
  buildDraft,
  buildDraftLine,
  buildProduct,
} from '../../../test/builders';

const DRAFT = buildDraft({ lines: [buildDraftLine({ qty: 3 })] });

async function openDraftList() {
  await pressControl('tab', 'Orders');
  await pressControl('radio', /^Drafts/);
}

describe('stored drafts', () => {
  it('acceptance check 5: two drafts survive a restart with their lines', async () => {
    const environment = await launchSignedIn({
      customers: [buildCustomer(), buildCustomer({ id: 2, company: 'Casa Quintela' })],
    });
    await startOrder();
    await pressButton('Add Product 1');
    await pressButton('Back');
    await startOrder(/Casa Quintela/);
    await pressButton('Add Product 1');
    await fillField('Quantity of Product 1', '4');

    await restartApp(environment);

    expect(getButton(/Ultramarinos Tajinaste/)).toHaveTextContent(/1 line.*€20\.00/);
    expect(getButton(/Casa Quintela/)).toHaveTextContent(/1 line.*€80\.00/);
  });

  it('says so when a change cannot be saved', async () => {
    const { services } = await launchSignedIn({ drafts: [DRAFT] });
    await resumeDraft();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await pressButton('One more Product 1');

    expect(screen.getByText('Your last change is not saved')).toBeOnTheScreen();
  });
});

describe('a 401 in the middle of an order', () => {
  beforeEach(async () => {
    const { store } = await launchSignedIn({
      drafts: [DRAFT],
      accounts: [
        buildAccount({ applicationPassword: TEST_PASSWORD }),
        buildAccount({ id: 2, username: 'diego', applicationPassword: TEST_PASSWORD }),
      ],
    });
    await reviewDraft();
    store.data.authSessions = [];
    await pressButton('Submit order');
  });

  it('returns to Login', () => {
    expect(screen.getByText('The store has signed you out')).toBeOnTheScreen();
  });

  it('leaves the draft whole for the same user', async () => {
    await signIn();

    await resumeDraft();

    expect(getQuantityField()).toHaveDisplayValue('3');
  });

  it('hides the draft from another user', async () => {
    await signIn({ username: 'diego' });

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
  });
});

describe('opening a draft', () => {
  it('reprices it and points out the change', async () => {
    await launchSignedIn({ drafts: [DRAFT], products: [buildProduct({ price: '21.00' })] });

    await reviewDraft();

    expect(getTotal()).toHaveTextContent(/€63\.00/);
    expect(screen.getByText('Was €20.00')).toBeOnTheScreen();
  });

  it('stops pointing out a price that staff have accepted', async () => {
    await launchSignedIn({ drafts: [DRAFT], products: [buildProduct({ price: '21.00' })] });
    await resumeDraft();

    await pressButton('See changes');
    await pressButton('Got it');

    expect(screen.queryByText('1 price has changed')).toBeNull();
  });

  it('enables Submit once a deactivated product is removed', async () => {
    await launchSignedIn({
      products: [buildProduct(), buildProduct({ id: 2, status: 'draft' })],
      drafts: [buildDraft({ lines: [buildDraftLine(), buildDraftLine({ productId: 2 })] })],
    });
    await reviewDraft();

    await pressButton('Remove Product 2');

    expect(getButton('Submit order')).toBeEnabled();
  });

  it('flags a line whose id now names another product', async () => {
    await launchSignedIn({ drafts: [DRAFT], products: [buildProduct({ name: 'Other', sku: 'OTHER' })] });

    await reviewDraft();

    expect(screen.getByText('3 × Product 1 · SKU-1')).toBeOnTheScreen();
    expect(screen.getByText('Not in the catalog')).toBeOnTheScreen();
  });

  it('flags a customer whose id now names another', async () => {
    await launchSignedIn({
      drafts: [DRAFT],
      customers: [buildCustomer({ company: 'Other', createdAt: '2025-06-01T00:00:00.000000Z' })],
    });

    expect(getButton(/Ultramarinos Tajinaste/)).toHaveTextContent(/Customer not found in the store/);
  });

  it('moves the lines of a missing customer to the one that staff choose', async () => {
    const { readStoredDrafts } = await launchSignedIn({
      drafts: [DRAFT],
      customers: [buildCustomer({ id: 2, company: 'Casa Quintela' })],
    });
    await resumeDraft();

    await pressButton('Choose a customer');
    await pressButton(/Casa Quintela/);

    expect(await readStoredDrafts()).toMatchObject([{ customerId: 2, lines: [{ productId: 1, qty: 3 }] }]);
  });
});

describe('deleting a draft', () => {
  it('removes it from storage after a confirmation', async () => {
    const { readStoredDrafts } = await launchSignedIn({ drafts: [DRAFT] });
    await openDraftList();

    await pressButton('Delete the draft for Ultramarinos Tajinaste');
    await pressButton('Delete');

    expect(await readStoredDrafts()).toEqual([]);
  });

  it('warns if it was possibly submitted', async () => {
    await launchSignedIn({ drafts: [{ ...DRAFT, isPossiblySubmitted: true }] });
    await openDraftList();

    await pressButton('Delete the draft for Ultramarinos Tajinaste');

    expect(screen.getByText(/Deleting the draft does not cancel it/)).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  it("repeats a customer's last order at the right total after a restart", async () => {
    const lastOrder = {
      id: 9,
      createdAt: BUILD_TIMESTAMP,
      total: '70.00',
      lines: [buildDraftLine({ qty: 4 })],
    };
    const environment = await launchSignedIn({
      customers: [buildCustomer({ lastOrder, brandDiscounts: [{ brandId: 1, percent: '10.00' }] })],
    });
    await runExternalEvent(environment.disconnectNetwork);
    await restartApp(environment);

    await startOrder(/Ultramarinos Tajinaste/, /Repeat at today’s prices/);

    expect(getTotal()).toHaveTextContent(/€72\.00/);
  });

  it('points out the ready drafts when the connection returns, and sends none', async () => {
    const { store, disconnectNetwork, reconnectNetwork } = await launchSignedIn({ drafts: [DRAFT] });
    await runExternalEvent(disconnectNetwork);

    await runExternalEvent(reconnectNetwork);

    expect(screen.getByText('1 draft is ready to submit')).toBeOnTheScreen();
    expect(store.data.orders).toEqual([]);
  });
});
