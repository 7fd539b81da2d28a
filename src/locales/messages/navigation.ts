import { defineMessages } from '../defineMessages';

export const navigation = defineMessages({
  en: {
    home: 'Home',
    orders: 'Orders',
    customers: 'Customers',
    products: 'Products',
    more: 'More',
    tickets: 'Tickets',
    brands: 'Brands',
    categories: 'Categories',
    sendNotification: 'Send notification',
    importExport: 'Import and export',
    storeSettings: 'Store settings',
    settings: 'Settings',
  },
  es: {
    home: 'Inicio',
    orders: 'Pedidos',
    customers: 'Clientes',
    products: 'Productos',
    more: 'Más',
    tickets: 'Consultas',
    brands: 'Marcas',
    categories: 'Categorías',
    sendNotification: 'Enviar aviso',
    importExport: 'Importar y exportar',
    storeSettings: 'Ajustes de tienda',
    settings: 'Ajustes',
  },
});
