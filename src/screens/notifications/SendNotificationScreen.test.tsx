import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../test/app/actions';
import { createTestEnvironment } from '../../../test/app/environment';
import { launchSignedIn, renderApp } from '../../../test/app/launch';
import { buildCustomer } from '../../../test/builders';
import { navigationRef } from '../../navigation/actions';

function launchStore() {
  return launchSignedIn({ customers: [buildCustomer(), buildCustomer({ id: 2, company: 'Casa Quintela' })] });
}

async function fillMessage() {
  await fillField('Title', 'New harvest');
  await fillField('Message', 'The new oil is in stock.');
}

async function composeFromMenu() {
  await pressControl('tab', 'More');
  await pressButton('Send notification');
  await fillMessage();
}

async function sendMessage() {
  await pressButton('Send');
  await pressButton('Send now');
}

describe('from the menu', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchStore();
    await composeFromMenu();
  });

  it('gives the number of recipients before it sends', async () => {
    await pressButton('Send');

    expect(screen.getByText('Send to 2 customers?')).toBeOnTheScreen();
    expect(environment.services.push.sentMessages).toEqual([]);
  });

  it('says in the toast and the history that no device was alerted', async () => {
    await sendMessage();

    expect(screen.getByText('Sent to 2 customers')).toBeOnTheScreen();
    expect(screen.getAllByText('Inbox only. No device was alerted')).toHaveLength(2);
  });

  it('says how many devices were alerted', async () => {
    await sendMessage();
    environment.store.data.pushMessages[0].deviceCount = 3;

    await pressControl('radio', 'New');
    await pressControl('radio', 'Sent');

    expect(screen.getByText('Inbox, and an alert to 3 devices')).toBeOnTheScreen();
  });

  it('sends to the chosen customer', async () => {
    await pressControl('radio', 'One customer');
    await pressButton('Customer: Choose a customer');
    await pressControl('radio', /Casa Quintela/);

    await sendMessage();

    expect(environment.services.push.sentMessages).toMatchObject([
      { audience: 'one', customerId: 2, title: 'New harvest', body: 'The new oil is in stock.' },
    ]);
  });

  it('asks for the customer', async () => {
    await pressControl('radio', 'One customer');

    await pressButton('Send');

    expect(screen.getByText('Choose who receives it')).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await fillField('Title', '🍷'.repeat(60));

    expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  });

  it('refuses a message over the limit', async () => {
    await fillField('Message', 'a'.repeat(181));

    await pressButton('Send');

    expect(screen.getByText('Too long: 181 / 180')).toBeOnTheScreen();
    expect(screen.queryByText('Send now')).toBeNull();
  });

  it('shows an error and keeps the text when the gateway is unreachable', async () => {
    environment.faults.addFault({ path: '/push-messages', type: 'networkError' });

    await sendMessage();

    expect(screen.getByText(/Your text is kept/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The new oil is in stock.');
  });

  it('asks before it discards the text', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe('after a lost reply', () => {
    beforeEach(async () => {
      environment.faults.addFault({ path: '/push-messages', type: 'lostReply' });
      await sendMessage();
      await advanceClock(3_000);
    });

    it('sends once on a retry', async () => {
      await sendMessage();

      expect(screen.getByText('Sent to 2 customers')).toBeOnTheScreen();
      expect(environment.store.data.pushMessages).toHaveLength(1);
    });

    it('sends an edited text only after saying that the first one was sent', async () => {
      await fillField('Title', 'New oil');

      await sendMessage();
      expect(screen.getByText('The earlier text was sent after all')).toBeOnTheScreen();
      expect(environment.store.data.pushMessages).toHaveLength(1);

      await sendMessage();
      expect(environment.store.data.pushMessages).toHaveLength(2);
    });
  });
});

it('starts with the customer of its route', async () => {
  await launchStore();

  await runExternalEvent(() => navigationRef.navigate('SendNotification', { customerId: 2 }));

  expect(getButton(/^Customer: Casa Quintela/)).toBeOnTheScreen();
});

it('says in the demo that nothing was sent, and uses no push service of the device', async () => {
  const environment = createTestEnvironment();
  await renderApp(environment);
  await pressButton('View demo');
  await composeFromMenu();

  await sendMessage();

  expect(screen.getAllByText('This is the demo. Nothing was sent')).not.toHaveLength(0);
  expect(environment.services.push).toMatchObject({
    sentMessages: [],
    system: { isBackgroundTaskRegistered: false },
  });
});
