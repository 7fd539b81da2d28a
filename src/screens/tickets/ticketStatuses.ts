import type { TicketStatus } from '../../services/api/schema';
import type { Tone } from '../../theme/colors';

export const TICKET_STATUSES: readonly TicketStatus[] = ['open', 'pending', 'closed'];

export const TICKET_STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'brand',
  pending: 'warning',
  closed: 'neutral',
};
