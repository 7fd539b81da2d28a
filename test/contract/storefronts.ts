import { setTimeout as sleep } from 'node:timers/promises';
import {
  answerTicket,
  CUSTOMER_PASSWORD,
  openTicket,
  saveCart,
  signInCustomer,
  signUpCustomer,
  type SignUpRequest,
} from '../../dev/simulator/storefront';
import type { MemoryStore } from '../../src/demo/memoryStore';
import { notifyStaff } from '../../src/demo/notifications';
import {
  describeNewCustomer,
  describeNewTicket,
  describeTicketMessage,
} from '../../src/demo/notificationText';
import { allocateId, allocateTimestamp, getRecord } from '../../src/demo/records';
import { appendTicketMessage } from '../../src/demo/routes/tickets';
import { formatTimestamp } from '../../src/demo/time';
import { fetchAllPages } from '../../src/services/api/paging';
import type { LineRequest, NewTicket, Notification } from '../../src/services/api/schema';
import { buildAccount, buildCustomer, buildTicket } from '../builders';

/** A customer who has signed up. The in-memory store has no storefront, so there the actions write its data. */
export interface StorefrontCustomer {
  saveCart: (lines: LineRequest[]) => Promise<unknown>;
  openTicket: (ticket: NewTicket) => Promise<unknown>;
  answerTicket: (ticketId: number, body: string) => Promise<unknown>;
  /** Newest first. */
  listNotifications: () => Promise<Pick<Notification, 'type' | 'resourceId'>[]>;
}

export async function signUpOnServer(serverUrl: string, request: SignUpRequest): Promise<StorefrontCustomer> {
  await signUpCustomer(serverUrl, request);
  const client = await signInCustomer(serverUrl, request.email);
  return {
    saveCart: (lines) => saveCart(client, lines),
    openTicket: (ticket) => openTicket(client, ticket),
    answerTicket: (ticketId, body) => answerTicket(client, ticketId, body),
    listNotifications: () => fetchAllPages(client, '/storefront/notifications'),
  };
}

export async function signUpInMemory(
  store: MemoryStore,
  request: SignUpRequest,
): Promise<StorefrontCustomer> {
  const { data } = store;
  const { name, company, email } = request;
  const customerId = allocateId(data, 'customers');
  const customer = buildCustomer({ ...request, id: customerId, status: 'pending' });
  const accountId = allocateId(data, 'accounts', data.accounts);
  data.customers.push(customer);
  data.accounts.push(
    buildAccount({ id: accountId, email, role: 'customer', applicationPassword: CUSTOMER_PASSWORD }),
  );
  notifyStaff(store, describeNewCustomer(customer));

  return {
    async saveCart(lines) {
      // Write timestamps can be ahead of the clock, and a cart is listed only once its own has passed.
      const lastActivity = allocateTimestamp(data);
      while (formatTimestamp(Date.now()) < lastActivity) await sleep(1);
      const otherCarts = data.carts.filter((cart) => cart.customerId !== customerId);
      data.carts = [...otherCarts, { customerId, lines, lastActivity }];
    },
    async openTicket({ subject, body }) {
      const id = allocateId(data, 'tickets');
      const ticket = buildTicket({
        id,
        customerId,
        customerName: name,
        customerCompany: company,
        subject,
        messages: [],
      });
      data.tickets.push(ticket);
      appendTicketMessage(data, ticket, { author: 'customer', authorName: name, body });
      notifyStaff(store, describeNewTicket(ticket));
    },
    async answerTicket(ticketId, body) {
      const ticket = getRecord(data.tickets, ticketId);
      const message = appendTicketMessage(data, ticket, { author: 'customer', authorName: name, body });
      ticket.status = 'open';
      notifyStaff(store, describeTicketMessage(ticket, message));
    },
    listNotifications: async () =>
      data.customerNotifications.filter((notification) => notification.customerId === customerId).reverse(),
  };
}
