import { defineMessages } from '../defineMessages';

export const enums = defineMessages({
  en: {
    zone: {
      peninsula: 'Peninsula',
      baleares: 'Balearic Islands',
      canarias: 'Canary Islands',
      ceuta_melilla: 'Ceuta/Melilla',
    },
    paymentMethod: {
      transfer: 'Bank transfer',
      card: 'Card',
      proforma: 'Proforma',
      cash_on_delivery: 'Cash on delivery',
    },
    orderStatus: {
      pending: 'Pending',
      processing: 'Processing',
      completed: 'Completed',
      cancelled: 'Cancelled',
    },
    customerStatus: { pending: 'Pending', active: 'Active' },
    role: { admin: 'Administrator', shop_manager: 'Store manager' },
  },
  es: {
    zone: {
      peninsula: 'Península',
      baleares: 'Baleares',
      canarias: 'Canarias',
      ceuta_melilla: 'Ceuta/Melilla',
    },
    paymentMethod: {
      transfer: 'Transferencia',
      card: 'Tarjeta',
      proforma: 'Proforma',
      cash_on_delivery: 'Contra reembolso',
    },
    orderStatus: {
      pending: 'Pendiente',
      processing: 'En preparación',
      completed: 'Completado',
      cancelled: 'Cancelado',
    },
    customerStatus: { pending: 'Pendiente', active: 'Activo' },
    role: { admin: 'Administrador', shop_manager: 'Gestor de tienda' },
  },
});
