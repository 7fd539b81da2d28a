import { defineMessages } from '../defineMessages';

export const carts = defineMessages({
  en: {
    title: 'Carts',
    emptyTitle: 'No abandoned carts',
    emptyMessage: 'When a customer leaves products in their cart, you can complete the order for them here.',
    lastActivity: 'Last activity',
    showAllLines: 'See all %{count} lines',
    complete: 'Complete order',
    completeFor: 'Complete order for %{name}',
    draftStarted: 'Draft started',
    orderedSince: 'Has ordered since: #%{number}',
    laterOrderTitle: 'This customer has ordered since',
    laterOrderMessage:
      'Order #%{number} for %{name} was placed after this cart was last used. It may have the same products.',
    viewOrder: 'View order #%{number}',
    completeAnyway: 'Complete anyway',
  },
  es: {
    title: 'Carritos',
    emptyTitle: 'No hay carritos abandonados',
    emptyMessage: 'Cuando un cliente deje productos en su carrito, podrás completar aquí su pedido.',
    lastActivity: 'Última actividad',
    showAllLines: 'Ver las %{count} líneas',
    complete: 'Completar pedido',
    completeFor: 'Completar pedido de %{name}',
    draftStarted: 'Borrador empezado',
    orderedSince: 'Tiene un pedido posterior: #%{number}',
    laterOrderTitle: 'Este cliente tiene un pedido posterior',
    laterOrderMessage:
      'El pedido #%{number} de %{name} se hizo después de usar este carrito. Puede que tenga los mismos productos.',
    viewOrder: 'Ver el pedido #%{number}',
    completeAnyway: 'Completar igualmente',
  },
});
