import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../../src/services/api/client';
import type {
  Cart,
  CustomerLoginResponse,
  CustomerProfile,
  CustomerRegistration,
  LineRequest,
  NewStorefrontOrder,
  NewTicket,
  Order,
  Ticket,
  TicketMessage,
} from '../../src/services/api/schema';
import { createServerClient } from '../server/client';

/** The password of every seeded or simulated customer. */
export const CUSTOMER_PASSWORD = 'sample-customer-password';

export type SignUpRequest = Omit<CustomerRegistration, 'password'>;

/** Creates a pending customer. */
export async function signUpCustomer(serverUrl: string, request: SignUpRequest): Promise<CustomerProfile> {
  const registration = { ...request, password: CUSTOMER_PASSWORD };
  return (await createServerClient(serverUrl).post<CustomerProfile>('/storefront/register', registration))
    .data;
}

/** Returns the `client` that the other functions take. */
export async function signInCustomer(serverUrl: string, email: string): Promise<ApiClient> {
  const credentials = { email, password: CUSTOMER_PASSWORD };
  const { data } = await createServerClient(serverUrl).post<CustomerLoginResponse>(
    '/storefront/login',
    credentials,
  );
  return createServerClient(serverUrl, data.token);
}

export async function saveCart(client: ApiClient, lines: LineRequest[]): Promise<Cart> {
  return (await client.put<Cart>('/storefront/cart', { lines })).data;
}

export async function submitOrder(client: ApiClient, order: NewStorefrontOrder): Promise<Order> {
  const headers = { 'Idempotency-Key': randomUUID() };
  return (await client.post<Order>('/storefront/orders', order, { headers })).data;
}

export async function openTicket(client: ApiClient, ticket: NewTicket): Promise<Ticket> {
  return (await client.post<Ticket>('/storefront/tickets', ticket)).data;
}

export async function answerTicket(
  client: ApiClient,
  ticketId: number,
  body: string,
): Promise<TicketMessage> {
  return (await client.post<TicketMessage>(`/storefront/tickets/${ticketId}/messages`, { body })).data;
}
