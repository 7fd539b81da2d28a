import { screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../test/app/actions';
import { launchSignedIn, restartApp } from '../../../test/app/launch';
import { launchWithStream, raiseStoreEvent } from '../../../test/app/notifications';
import { waitUntilCached } from '../../../test/app/queryCache';
import { buildTicket, buildTicketMessage } from '../../../test/builders';
import { appendTicketMessage } from '../../demo/routes/tickets';

const REPLY_LABEL = 'Reply to Yaiza';

async function openTicketList() {
  await pressControl('tab', /^More/);
  await pressButton(/^Tickets/);
}

async function launchToTickets() {
  const closedTicket = buildTicket({
    id: 2,
    subject: 'Invoice copy',
    status: 'closed',
    messages: [
      buildTicketMessage({ id: 2 }),
      buildTicketMessage({ id: 3, author: 'staff', body: 'Sent today.' }),
    ],
  });
  const environment = await launchSignedIn({ tickets: [buildTicket(), closedTicket] });
  await openTicketList();
  return environment;
}

async function launchToThread() {
  const environment = await launchToTickets();
  await pressButton(/^Broken jars/);
  return environment;
}

async function sendReply(text) {
  await fillField(REPLY_LABEL, text);
  await pressButton('Send reply');
}

function listStoredReplies({ store }) {
  return store.data.tickets[0].messages.filter(({ author }) => author === 'staff').map(({ body }) => body);
}

describe('the tickets list', () => {
  it('shows the last message of a ticket', async () => {
    await launchToTickets();

    expect(getButton(/^Invoice copy/)).toHaveTextContent(/You: Sent today\./);
  });

  it('filters by status', async () => {
    await launchToTickets();

    await pressControl('radio', 'Closed');

    expect(screen.getByText('Invoice copy')).toBeOnTheScreen();
    expect(screen.queryByText('Broken jars')).toBeNull();
  });

  it('searches by subject', async () => {
    await launchToTickets();

    await fillField('Subject or customer', 'invoice');

    await waitFor(() => expect(screen.queryByText('Broken jars')).not.toBeOnTheScreen());
    expect(await screen.findByText('Invoice copy')).toBeOnTheScreen();
  });

  it('shows its cache and "Last updated" after a restart without a connection', async () => {
    const environment = await launchToTickets();
    await waitUntilCached(environment, 'Broken jars');
    await runExternalEvent(environment.disconnectNetwork);
    await restartApp(environment);

    await openTicketList();

    expect(screen.getByText('Broken jars')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe('a ticket thread', () => {
  it('acceptance check 10: the reply and the closed status remain after a restart', async () => {
    const environment = await launchToThread();

    await sendReply('New jars are on their way.');
    await pressControl('radio', 'Closed');
    await restartApp(environment);
    await openTicketList();
    await pressButton(/^Broken jars/);

    expect(screen.getByText('New jars are on their way.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Closed' })).toBeChecked();
  });

  it("shows a customer's message as it arrives", async () => {
    const { store } = await launchWithStream({ tickets: [buildTicket()] });
    await openTicketList();
    await pressButton(/^Broken jars/);
    const message = { author: 'customer', authorName: 'Yaiza Bethencourt', body: 'Any news?' } as const;

    appendTicketMessage(store.data, store.data.tickets[0], message);
    await raiseStoreEvent(() => store.emitEvent({ type: 'changed', resource: 'tickets' }));

    expect(await screen.findByText('Any news?')).toBeOnTheScreen();
  });

  it('disables the reply and the status offline', async () => {
    const environment = await launchToThread();
    await fillField(REPLY_LABEL, 'Sorry.');

    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Send reply')).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Closed' })).toBeDisabled();
  });
});

describe('a reply', () => {
  it('keeps its text when it fails', async () => {
    const { faults } = await launchToThread();
    faults.addFault({ path: '/tickets/1/messages', type: 'problem', status: 503, code: 'store_busy' });

    await sendReply('Sorry.');

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Sorry.');
    expect(screen.getByText(/^The store is busy/)).toBeOnTheScreen();
  });

  it('is posted once when it is retried after a lost response', async () => {
    const environment = await launchToThread();
    environment.faults.addFault({ path: '/tickets/1/messages', type: 'lostReply' });
    await sendReply('Sorry.');
    await advanceClock(3_000);

    await pressButton('Send reply');

    expect(listStoredReplies(environment)).toEqual(['Sorry.']);
    expect(screen.getAllByText('Sorry.')).toHaveLength(1);
    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('');
  });

  it('can repeat the text of one that was sent', async () => {
    const environment = await launchToThread();

    await sendReply('Yes.');
    await sendReply('Yes.');

    expect(listStoredReplies(environment)).toEqual(['Yes.', 'Yes.']);
  });

  it('leaves the text that was typed while it was being sent', async () => {
    const { faults } = await launchToThread();
    faults.addFault({ path: '/tickets/1/messages', type: 'delay', delayMs: 2_000 });
    await sendReply('Sorry.');

    await fillField(REPLY_LABEL, 'Sorry. We will');
    await advanceClock(2_000);

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('We will');
  });

  it('is not discarded without a question', async () => {
    await launchToThread();
    await fillField(REPLY_LABEL, 'Sorry.');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Sorry.');
  });
});
