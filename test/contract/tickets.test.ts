import { updateCustomer } from '../../src/services/api/customers';
import {
  createTicketMessage,
  fetchTicket,
  fetchTicketPage,
  updateTicketStatus,
} from '../../src/services/api/tickets';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_TICKET, OTHER_SIGN_UP, SIGN_UP } from './requests';
import { setUpStore, STORES } from './stores';

const REPLY = { idempotencyKey: 'key-1', body: ' We will replace them. ' };

describe.each(STORES)('tickets on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  let customer;

  beforeEach(async () => {
    customer = await store.signUpCustomer(SIGN_UP);
    await customer.openTicket(NEW_TICKET);
  });

  it('returns a ticket with its messages', async () => {
    expect(await fetchTicket(store.manager, 1)).toEqual({
      id: 1,
      customerId: 1,
      customerName: 'Brais Quintela',
      customerCompany: 'Casa Quintela',
      subject: 'Broken jars',
      status: 'open',
      messages: [
        {
          id: 1,
          author: 'customer',
          authorName: 'Brais Quintela',
          body: 'Three jars arrived broken.',
          sentAt: ANY_TIMESTAMP,
        },
      ],
      createdAt: ANY_TIMESTAMP,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it("returns the customer's current company", async () => {
    await updateCustomer(store.manager, 1, { company: 'Mesón Quintela' });

    expect(await fetchTicket(store.manager, 1)).toMatchObject({ customerCompany: 'Mesón Quintela' });
  });

  it.each([
    [{}, [1, 2]],
    [{ status: 'open' }, [2]],
    [{ search: 'JARS quintela' }, [1]],
    [{ search: 'ordonez' }, [2]],
  ])('lists for %j the tickets %j, the last updated first', async (params, expectedIds) => {
    const otherCustomer = await store.signUpCustomer(OTHER_SIGN_UP);
    await otherCustomer.openTicket({ subject: 'Invoice', body: 'Please send a copy.' });
    await updateTicketStatus(store.manager, 1, 'closed');

    const { items } = await fetchTicketPage(store.manager, params);

    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('lists a trimmed reply as the last message', async () => {
    await createTicketMessage(store.manager, 1, REPLY);

    const { items } = await fetchTicketPage(store.manager, {});

    expect(items[0].lastMessage).toEqual({
      id: 2,
      author: 'staff',
      authorName: 'diego.ferrer',
      body: 'We will replace them.',
      sentAt: ANY_TIMESTAMP,
    });
  });

  it('keeps the status on a reply', async () => {
    await updateTicketStatus(store.manager, 1, 'closed');

    await createTicketMessage(store.manager, 1, REPLY);

    expect(await fetchTicket(store.manager, 1)).toMatchObject({ status: 'closed' });
  });

  it('stores and notifies a replayed reply once', async () => {
    const message = await createTicketMessage(store.manager, 1, REPLY);

    expect(await createTicketMessage(store.manager, 1, REPLY)).toEqual(message);
    expect((await fetchTicket(store.manager, 1)).messages).toHaveLength(2);
    expect(await customer.listNotifications()).toMatchObject([{ type: 'ticket_reply', resourceId: 1 }]);
  });

  it('refuses a used key with a different body', async () => {
    await createTicketMessage(store.manager, 1, REPLY);

    await expectProblem(
      createTicketMessage(store.manager, 1, { ...REPLY, body: 'Edited' }),
      422,
      'idempotency_key_reused',
    );
  });

  it.each([
    ['required', ' '],
    ['too_long', 'a'.repeat(5_001)],
  ])('refuses a body as %s', async (code, body) => {
    await expectFieldError(createTicketMessage(store.manager, 1, { ...REPLY, body }), 'body', code);
  });

  it('answers not_found for a reply to an unknown ticket', async () => {
    await expectProblem(createTicketMessage(store.manager, 99, REPLY), 404, 'not_found');
  });
});
