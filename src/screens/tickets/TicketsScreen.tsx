export function TicketsScreen(): null {
  return null;
}
