import { randomInt, randomUUID } from 'node:crypto';
import { createSampleStoreData } from '../../src/demo/sample';
import type { ApiClient } from '../../src/services/api/client';
import type { NewTicket } from '../../src/services/api/schema';
import { placeOrder, selectOrderLines } from './orders';
import { openTicket, saveCart, signInCustomer, signUpCustomer, type SignUpRequest } from './storefront';

const NEW_CUSTOMERS: Omit<SignUpRequest, 'email'>[] = [
  { company: 'Vinos y Tapas La Parra', name: 'Celia Robledo', zone: 'peninsula' },
  { company: 'Queviures Es Moll', name: 'Biel Ramis', zone: 'baleares' },
  { company: 'Venta El Mirador', name: 'Nayra Perdomo', zone: 'canarias' },
  { company: 'Café del Foso', name: 'Karim Benítez', zone: 'ceuta_melilla' },
];

const NEW_TICKETS: NewTicket[] = [
  { subject: 'One case missing', body: 'The delivery note lists six cases, but only five arrived.' },
  { subject: 'Samples for a tasting', body: 'We have a tasting on Saturday. Could you send a few samples?' },
  { subject: 'Closed next week', body: 'We’re on holiday next week. Please hold any delivery until then.' },
];

function selectRandomItem<T>(items: readonly T[]): T {
  return items[randomInt(items.length)] as T;
}

async function signInRandomCustomer(serverUrl: string): Promise<{ client: ApiClient; company: string }> {
  const activeCustomers = createSampleStoreData(new Date()).customers.flatMap(({ status, email, company }) =>
    status === 'active' && email ? [{ email, company }] : [],
  );
  const { email, company } = selectRandomItem(activeCustomers);
  return { client: await signInCustomer(serverUrl, email), company };
}

async function simulateOrder(serverUrl: string): Promise<string> {
  const { client, company } = await signInRandomCustomer(serverUrl);
  const { id, total } = await placeOrder(client);
  return `${company} placed order #${id} for €${total}.`;
}

async function simulateSignUp(serverUrl: string): Promise<string> {
  const email = `pedidos-${randomUUID().slice(0, 8)}@tienda.example`;
  const { company } = await signUpCustomer(serverUrl, { ...selectRandomItem(NEW_CUSTOMERS), email });
  return `${company} signed up and is waiting to be activated.`;
}

async function simulateCart(serverUrl: string): Promise<string> {
  const { client, company } = await signInRandomCustomer(serverUrl);
  const { subtotal } = await saveCart(client, await selectOrderLines(client));
  return `${company} left a cart worth €${subtotal}.`;
}

async function simulateTicket(serverUrl: string): Promise<string> {
  const { client, company } = await signInRandomCustomer(serverUrl);
  const { subject } = await openTicket(client, selectRandomItem(NEW_TICKETS));
  return `${company} opened the ticket "${subject}".`;
}

/** Each command acts as a customer of the seeded store at `serverUrl`, and returns a description of what it did. */
export const COMMANDS = new Map([
  ['order', simulateOrder],
  ['signup', simulateSignUp],
  ['cart', simulateCart],
  ['ticket', simulateTicket],
]);
