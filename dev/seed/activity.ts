import { randomUUID } from 'node:crypto';
import type { StoredCart } from '../../src/demo/storeData';
import { markNotificationsRead } from '../../src/services/api/notifications';
import { fetchAllPages } from '../../src/services/api/paging';
import { createPushMessage } from '../../src/services/api/pushMessages';
import type { Notification, PushMessage, Ticket, TicketMessage } from '../../src/services/api/schema';
import { createTicketMessage, updateTicketStatus } from '../../src/services/api/tickets';
import { answerTicket, openTicket, saveCart } from '../simulator/storefront';
import {
  getCustomerClient,
  getOptionalServerId,
  getServerId,
  mapLineRequests,
  type SeedContext,
} from './context';
import { seedSignUp } from './customers';
import { listLastOrders, seedOrder } from './orders';

type SeedStep = [timestamp: string, runStep: () => Promise<unknown>];

async function seedTicketMessage(
  context: SeedContext,
  ticket: Ticket,
  message: TicketMessage,
): Promise<void> {
  const { client, ids } = context;
  const customerClient = getCustomerClient(context, ticket.customerId);
  const { body } = message;
  const ticketId = ids.tickets.get(ticket.id);

  if (ticketId === undefined) {
    const { id } = await openTicket(customerClient, { subject: ticket.subject, body });
    ids.tickets.set(ticket.id, id);
  } else if (message.author === 'customer') {
    await answerTicket(customerClient, ticketId, body);
  } else {
    await createTicketMessage(client, ticketId, { idempotencyKey: randomUUID(), body });
  }
  if (message === ticket.messages.at(-1))
    await updateTicketStatus(client, getServerId(ids.tickets, ticket.id), ticket.status);
}

async function seedCart(context: SeedContext, { customerId, lines }: StoredCart): Promise<void> {
  await saveCart(getCustomerClient(context, customerId), mapLineRequests(context, lines));
}

async function seedPushMessage({ client, ids }: SeedContext, message: PushMessage): Promise<void> {
  const { id, audience, title, body } = message;
  const customerId = getOptionalServerId(ids.customers, message.customerId);
  await createPushMessage(client, { id, audience, customerId, title, body });
}

/** Replays the sample's events from the oldest to the newest, so that each list has the demo's sort order. */
export async function seedActivity(context: SeedContext): Promise<void> {
  const { sample } = context;
  const pendingCustomers = sample.customers.filter(({ status }) => status === 'pending');
  const steps = [
    ...pendingCustomers.map((customer): SeedStep => [
      customer.createdAt,
      () => seedSignUp(context, customer),
    ]),
    ...listLastOrders(sample).map((order): SeedStep => [order.createdAt, () => seedOrder(context, order)]),
    ...sample.carts.map((cart): SeedStep => [cart.lastActivity, () => seedCart(context, cart)]),
    ...sample.pushMessages.map((message): SeedStep => [
      message.sentAt,
      () => seedPushMessage(context, message),
    ]),
    ...sample.tickets.flatMap((ticket) =>
      ticket.messages.map((message): SeedStep => [
        message.sentAt,
        () => seedTicketMessage(context, ticket, message),
      ]),
    ),
  ];
  steps.sort(([left], [right]) => Date.parse(left) - Date.parse(right));
  for (const [, runStep] of steps) await runStep();
}

/** Leaves the administrator as many unread notifications as the demo has. */
export async function markOlderNotificationsRead({ client, sample }: SeedContext): Promise<void> {
  const unreadCount = sample.notifications.filter(({ read }) => !read).length;
  const notifications = await fetchAllPages<Notification>(client, '/notifications');
  await markNotificationsRead(client, { ids: notifications.slice(unreadCount).map(({ id }) => id) });
}
