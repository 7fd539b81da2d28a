import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { Ticket, TicketMessage, TicketStatus, TicketSummary } from './schema';

export interface TicketFilter {
  search?: string;
  status?: TicketStatus;
}

export interface TicketReply {
  idempotencyKey: string;
  body: string;
}

export function fetchTicketPage(
  client: ApiClient,
  params: TicketFilter & PageParams,
): Promise<Page<TicketSummary>> {
  return fetchPage(client, '/tickets', params);
}

export async function fetchTicket(client: ApiClient, ticketId: number): Promise<Ticket> {
  return (await client.get<Ticket>(`/tickets/${ticketId}`)).data;
}

export async function updateTicketStatus(
  client: ApiClient,
  ticketId: number,
  status: TicketStatus,
): Promise<Ticket> {
  return (await client.patch<Ticket>(`/tickets/${ticketId}`, { status })).data;
}

export async function createTicketMessage(
  client: ApiClient,
  ticketId: number,
  { idempotencyKey, body }: TicketReply,
): Promise<TicketMessage> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await client.post<TicketMessage>(`/tickets/${ticketId}/messages`, { body }, { headers })).data;
}
