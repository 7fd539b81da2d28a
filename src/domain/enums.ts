import type { OrderStatus, PaymentMethod, Zone } from '../services/api/schema';

/** The values of the API's enums, in the order in which pickers list them. */
export const ZONES: readonly Zone[] = ['peninsula', 'baleares', 'canarias', 'ceuta_melilla'];
export const PAYMENT_METHODS: readonly PaymentMethod[] = ['transfer', 'card', 'proforma', 'cash_on_delivery'];
export const ORDER_STATUSES: readonly OrderStatus[] = ['pending', 'processing', 'completed', 'cancelled'];
