import type { IconName } from '../../components/Icon';
import type { NotificationKind, NotificationType } from '../../services/api/schema';
import { findNotificationKind } from '../../services/push/alertRules';
import type { Tone } from '../../theme/colors';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCES: Record<NotificationKind, Appearance> = {
  orders: { icon: 'clipboard-text-outline', tone: 'brand' },
  customers: { icon: 'account-plus-outline', tone: 'warning' },
  tickets: { icon: 'message-text-outline', tone: 'info' },
};

export function getAppearance(type: NotificationType): Appearance {
  // A cancellation is the only status change that staff are told about.
  if (type === 'order_status_changed') return { icon: 'clipboard-remove-outline', tone: 'danger' };
  const kind = findNotificationKind(type);
  return kind ? KIND_APPEARANCES[kind] : { icon: 'bell-outline', tone: 'neutral' };
}
