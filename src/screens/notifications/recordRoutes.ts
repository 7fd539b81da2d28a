import { StackActions } from '@react-navigation/native';
import { findTopRoute, navigationRef } from '../../navigation/actions';
import type { NotificationKind } from '../../services/api/schema';
import { findNotificationKind, NOTIFICATION_KINDS } from '../../services/push/alertRules';
import type { AlertTarget } from '../../services/push/PushGateway';

const RECORD_ROUTES = {
  orders: { name: 'OrderDetail', idParam: 'orderId' },
  customers: { name: 'CustomerDetail', idParam: 'customerId' },
  tickets: { name: 'TicketThread', idParam: 'ticketId' },
} as const;

interface RecordReference {
  kind: NotificationKind;
  id: number;
}

/** Returns the order, customer or ticket that the top screen shows. */
export function findOpenRecord(): RecordReference | undefined {
  const route = findTopRoute();
  const kind = NOTIFICATION_KINDS.find((candidate) => RECORD_ROUTES[candidate].name === route?.name);
  return kind && { kind, id: Number(route?.params?.[RECORD_ROUTES[kind].idParam]) };
}

export function isAboutRecord({ type, resourceId }: AlertTarget, { kind, id }: RecordReference): boolean {
  return findNotificationKind(type) === kind && resourceId === id;
}

export function isRecordOpen(target: AlertTarget): boolean {
  const record = findOpenRecord();
  return record !== undefined && isAboutRecord(target, record);
}

export function openInbox(): void {
  navigationRef.navigate('Inbox');
}

/** Opens the record that `target` is about, or the inbox if there is none. */
export function openRecord(target: AlertTarget): void {
  const kind = findNotificationKind(target.type);
  if (!kind || target.resourceId === null) return openInbox();
  if (isRecordOpen(target)) return;

  // `navigate` would reuse an open screen of that name, and move its unsent reply to another ticket.
  const { name, idParam } = RECORD_ROUTES[kind];
  navigationRef.dispatch(StackActions.push(name, { [idParam]: target.resourceId }));
}
