import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Ticket, TicketMessage, TicketStatus, TicketSummary } from '../services/api/schema';
import {
  createTicketMessage,
  fetchTicket,
  fetchTicketPage,
  type TicketFilter,
  type TicketReply,
  updateTicketStatus,
} from '../services/api/tickets';
import { useSession } from '../session/SessionProvider';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const ticketKeys = {
  all: ['tickets'],
  list: (filter: TicketFilter) => ['tickets', 'list', filter],
  detail: (ticketId: number) => ['tickets', 'detail', ticketId],
};

function invalidateTickets(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ticketKeys.all });
  void queryClient.invalidateQueries({ queryKey: ['dashboard'] });
}

/** A refetch may have brought `message` before the reply to its request did. */
function appendMessage(ticket: Ticket, message: TicketMessage): Ticket {
  const isKnown = ticket.messages.some(({ id }) => id === message.id);
  return isKnown ? ticket : { ...ticket, messages: [...ticket.messages, message] };
}

export function useTicketsQuery(filter: TicketFilter): PagedQuery<TicketSummary> {
  const { client } = useSession();
  return usePagedQuery({
    queryKey: ticketKeys.list(filter),
    fetchPage: (cursor) => fetchTicketPage(client, { ...filter, cursor }),
    isTransient: filter.search !== undefined,
  });
}

export function useTicketQuery(ticketId: number): UseQueryResult<Ticket> {
  const { client } = useSession();
  return useQuery({ queryKey: ticketKeys.detail(ticketId), queryFn: () => fetchTicket(client, ticketId) });
}

export function useTicketStatusMutation(ticketId: number): UseMutationResult<Ticket, Error, TicketStatus> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (status) => updateTicketStatus(client, ticketId, status),
    onSuccess(ticket) {
      queryClient.setQueryData(ticketKeys.detail(ticketId), ticket);
      invalidateTickets(queryClient);
    },
  });
}

export function useTicketReplyMutation(
  ticketId: number,
): UseMutationResult<TicketMessage, Error, TicketReply> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (reply) => createTicketMessage(client, ticketId, reply),
    onSuccess(message) {
      queryClient.setQueryData<Ticket>(
        ticketKeys.detail(ticketId),
        (ticket) => ticket && appendMessage(ticket, message),
      );
      invalidateTickets(queryClient);
    },
  });
}
