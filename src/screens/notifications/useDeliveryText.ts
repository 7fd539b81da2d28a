import { useLocale } from '../../locales/LocaleProvider';
import type { PushMessage } from '../../services/api/schema';
import { useSession } from '../../session/SessionProvider';

/** Returns a function that says where a message went: to devices, only to inboxes, or nowhere. */
export function useDeliveryText(): (message: PushMessage) => string {
  const { getText, formatNumber } = useLocale();
  const { demo } = useSession().connection;

  return ({ deviceCount: count }) => {
    if (demo) return getText('pushMessages.demoResult');
    return count === 0
      ? getText('pushMessages.inboxOnly')
      : getText('pushMessages.deviceCount', { count, number: formatNumber(count) });
  };
}
