import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    greeting: 'Hello, %{name}',
    dateFormat: 'dddd D MMMM',
    pendingCustomers: 'Pending customers',
    ordersToday: 'Orders today',
    ordersOnDate: 'Orders on %{date}',
    openTickets: 'Open tickets',
    abandonedCarts: 'Abandoned carts',
    latestOrders: 'Latest orders',
    seeAll: 'See all',
    seeAllOrders: 'See all orders',
    refreshFailed: 'These figures could not be updated',
    sales: {
      title: 'Sales, last 14 days',
      chart: 'Sales by day',
      empty: 'Your sales will appear here',
      axis: { units: '€%{value}', thousands: '€%{value}k', millions: '€%{value}M' },
    },
  },
  es: {
    greeting: 'Hola, %{name}',
    dateFormat: 'dddd, D [de] MMMM',
    pendingCustomers: 'Clientes pendientes',
    ordersToday: 'Pedidos de hoy',
    ordersOnDate: 'Pedidos del %{date}',
    openTickets: 'Consultas abiertas',
    abandonedCarts: 'Carritos abandonados',
    latestOrders: 'Últimos pedidos',
    seeAll: 'Ver todos',
    seeAllOrders: 'Ver todos los pedidos',
    refreshFailed: 'No se han podido actualizar las cifras',
    sales: {
      title: 'Ventas, últimos 14 días',
      chart: 'Ventas por día',
      empty: 'Aquí verás tus ventas',
      axis: { units: '%{value} €', thousands: '%{value} mil €', millions: '%{value} M€' },
    },
  },
});
