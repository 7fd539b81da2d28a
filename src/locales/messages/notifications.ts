import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    bell: 'Notifications, %{count} unread',
    newCount: { one: '1 new notification', other: '%{count} new notifications' },
    markAllRead: 'Mark all read',
    unread: 'Unread',
    earlierToday: 'Earlier today',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'When a customer orders, signs up or writes, you will see it here.',
    emptyFilterMessage: 'There are none of this kind. Choose All to see the others.',
    permission: {
      title: 'Never miss an order',
      reason: 'Allow notifications to hear of new orders, customers and tickets while Granel is closed.',
      allow: 'Turn on',
      postpone: 'Not now',
      deniedTitle: 'Notifications are off for Granel',
      deniedMessage: 'This device alerts you only while the app is open.',
      mutedTitle: 'Silenced on this device: %{channels}',
      mutedMessage: 'These alert you only while the app is open.',
    },
    preferences: {
      orders: 'New and cancelled orders',
      customers: 'New customers',
      tickets: 'Tickets and messages',
      emailFallback: 'Email me what I miss',
      emailFallbackHint: 'If an alert has not reached you in 2 minutes',
      emailUnavailable: 'This store has no email set up',
    },
    stream: {
      label: 'While the app is open',
      live: 'Connected. Alerts arrive at once',
      connecting: 'Connecting. Alerts may be delayed',
      closed: 'Offline. Alerts arrive when you reconnect',
    },
    delivery: {
      label: 'While the app is closed',
      push: 'Alerts arrive at once',
      backgroundCheck: 'Checked every 15 minutes at best',
      foregroundOnly: 'This device gets no alerts',
      relayMissing:
        'For instant alerts while the app is closed, ask whoever runs your store’s server to set up the push relay.',
      tokenMissing:
        'Your store can send instant alerts, but this copy of the app could not register for them.',
    },
    sendTest: 'Send a test notification',
    demoHint: 'The demo sends and receives no notifications.',
  },
  es: {
    title: 'Avisos',
    bell: 'Avisos, %{count} sin leer',
    newCount: { one: '1 aviso nuevo', other: '%{count} avisos nuevos' },
    markAllRead: 'Marcar todo leído',
    unread: 'Sin leer',
    earlierToday: 'Hoy',
    emptyTitle: 'Aún no hay avisos',
    emptyMessage: 'Cuando un cliente haga un pedido, se registre o escriba, lo verás aquí.',
    emptyFilterMessage: 'No hay ninguno de este tipo. Elige Todos para ver los demás.',
    permission: {
      title: 'Que no se te escape un pedido',
      reason:
        'Permite las notificaciones para enterarte de pedidos, clientes y consultas con Granel cerrada.',
      allow: 'Activar',
      postpone: 'Ahora no',
      deniedTitle: 'Granel tiene las notificaciones desactivadas',
      deniedMessage: 'Este dispositivo solo te avisa con la app abierta.',
      mutedTitle: 'Silenciado en este dispositivo: %{channels}',
      mutedMessage: 'Solo te avisan con la app abierta.',
    },
    preferences: {
      orders: 'Pedidos nuevos y cancelados',
      customers: 'Clientes nuevos',
      tickets: 'Consultas y mensajes',
      emailFallback: 'Avisarme por correo',
      emailFallbackHint: 'Si un aviso no te ha llegado en 2 minutos',
      emailUnavailable: 'Esta tienda no tiene correo configurado',
    },
    stream: {
      label: 'Con la app abierta',
      live: 'Conectado. Los avisos llegan al momento',
      connecting: 'Conectando. Los avisos pueden tardar',
      closed: 'Desconectado. Llegarán al volver la conexión',
    },
    delivery: {
      label: 'Con la app cerrada',
      push: 'Los avisos llegan al momento',
      backgroundCheck: 'Se comprueba cada 15 minutos o más',
      foregroundOnly: 'Este dispositivo no recibe avisos',
      relayMissing:
        'Para recibirlos al momento con la app cerrada, pide a quien lleva el servidor de tu tienda que active el envío push.',
      tokenMissing:
        'Tu tienda puede enviar avisos al momento, pero esta copia de la app no ha podido registrarse.',
    },
    sendTest: 'Enviar un aviso de prueba',
    demoHint: 'La demo no envía ni recibe avisos.',
  },
});
