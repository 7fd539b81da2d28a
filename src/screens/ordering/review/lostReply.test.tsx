import { screen } from '@testing-library/react-native';
import { fillField, pressButton, runExternalEvent } from '../../../../test/app/actions';
import { launchSignedIn, restartApp } from '../../../../test/app/launch';
import { getQuantityField, reviewDraft } from '../../../../test/app/ordering';
import { buildDraft, buildDraftLine } from '../../../../test/builders';

const DRAFT = buildDraft({ lines: [buildDraftLine({ qty: 3 })] });
const ORDER_REQUEST = { method: 'POST', path: '/orders' };

describe('a lost reply', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchSignedIn({ drafts: [DRAFT] });
    await reviewDraft();
    environment.faults.addFault({ ...ORDER_REQUEST, type: 'lostReply' });
    environment.faults.addFault({ type: 'networkError', count: Infinity });
    await pressButton('Submit order');
  });

  /** Restores the connection, but the lookup of the idempotency key fails. */
  async function reconnectWithoutLookup() {
    await runExternalEvent(() => {
      environment.reconnectNetwork();
      environment.faults.addFault({
        method: 'GET',
        path: '/orders',
        type: 'rawResponse',
        status: 500,
        count: Infinity,
      });
    });
  }

  it('says that the order may have arrived', () => {
    expect(screen.getByText('This order may have reached the store')).toBeOnTheScreen();
  });

  it('shows the order once the connection returns', async () => {
    await runExternalEvent(environment.reconnectNetwork);

    expect(screen.getByText('Order placed')).toBeOnTheScreen();
  });

  it('points out the order in a toast if staff have left the draft', async () => {
    await pressButton('Back');
    await pressButton('Back');

    await runExternalEvent(environment.reconnectNetwork);

    expect(screen.getByText('Order #1 has reached the store')).toBeOnTheScreen();
  });

  it('marks the draft as placed after a restart', async () => {
    environment.faults.clearFaults();

    await restartApp(environment);

    expect(screen.getByText('Placed as order #1')).toBeOnTheScreen();
  });

  it('makes one order if staff retry', async () => {
    await reconnectWithoutLookup();

    await pressButton('Submit order');

    expect(screen.getByText('Order placed')).toBeOnTheScreen();
    expect(environment.store.data.orders).toHaveLength(1);
  });

  it('shows the existing order and the difference if staff edit the draft and retry', async () => {
    await fillField('Quantity of Product 1', '5');
    await reconnectWithoutLookup();

    await pressButton('Submit order');

    expect(screen.getByText('3 ordered, now 5')).toBeOnTheScreen();
    expect(environment.store.data.orders).toHaveLength(1);
  });

  it('offers a new draft with only the extra quantities', async () => {
    await fillField('Quantity of Product 1', '5');
    await runExternalEvent(environment.reconnectNetwork);

    await pressButton('New draft with the extra units');

    expect(getQuantityField()).toHaveDisplayValue('2');
    expect(await environment.readStoredDrafts()).toMatchObject([{ isPossiblySubmitted: false }]);
  });

  it('keeps the mark if a retry is refused before the store checks the key', async () => {
    await reconnectWithoutLookup();
    environment.faults.addFault({ ...ORDER_REQUEST, type: 'problem', status: 503, code: 'store_busy' });

    await pressButton('Submit order');

    expect(await environment.readStoredDrafts()).toMatchObject([{ isPossiblySubmitted: true }]);
  });
});
