import { defineMessages } from '../defineMessages';

export const tickets = defineMessages({
  en: {
    ticket: 'Ticket',
    search: 'Subject or customer',
    all: 'All',
    status: { open: 'Open', pending: 'Pending', closed: 'Closed' },
    filter: { open: 'Open', pending: 'Pending', closed: 'Closed' },
    emptyTitle: {
      all: 'No tickets yet',
      open: 'No open tickets',
      pending: 'No pending tickets',
      closed: 'No closed tickets',
    },
    emptyMessage: 'When a customer writes from your shop, you can read and answer it here.',
    opened: 'Ticket · opened %{time}',
    you: 'You',
    replyTo: 'Reply to %{name}',
    replyPlaceholder: 'Write your reply',
    send: 'Send reply',
  },
  es: {
    ticket: 'Consulta',
    search: 'Asunto o cliente',
    all: 'Todas',
    status: { open: 'Abierta', pending: 'Pendiente', closed: 'Cerrada' },
    filter: { open: 'Abiertas', pending: 'Pendientes', closed: 'Cerradas' },
    emptyTitle: {
      all: 'Aún no hay consultas',
      open: 'No hay consultas abiertas',
      pending: 'No hay consultas pendientes',
      closed: 'No hay consultas cerradas',
    },
    emptyMessage: 'Cuando un cliente te escriba desde tu tienda, podrás leerlo y responder aquí.',
    opened: 'Consulta · %{time}',
    you: 'Tú',
    replyTo: 'Responder a %{name}',
    replyPlaceholder: 'Escribe tu respuesta',
    send: 'Enviar respuesta',
  },
});
