export function TicketThreadScreen(): null {
  return null;
}
