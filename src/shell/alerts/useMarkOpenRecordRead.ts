import { useEffect } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { navigationRef } from '../../navigation/actions';
import { useMarkReadMutation, useNotificationSummaryQuery } from '../../queries/notifications';
import { findOpenRecord, isAboutRecord } from '../../screens/notifications/recordRoutes';
import { fetchNotificationPage } from '../../services/api/notifications';
import { useSession } from '../../session/SessionProvider';

/** Takes a record's recent notifications off the bell's count when it is opened, also from a list. */
export function useMarkOpenRecordRead(): void {
  const { client } = useSession();
  const { language } = useLocale();
  const { mutate: markRead } = useMarkReadMutation();
  const hasUnread = Boolean(useNotificationSummaryQuery().data?.unreadCount);

  useEffect(() => {
    async function markOpenRecordRead(): Promise<void> {
      const record = findOpenRecord();
      if (!record) return;
      const { items } = await fetchNotificationPage(client, language, { kind: record.kind });
      const ids = items.filter((item) => !item.read && isAboutRecord(item, record)).map(({ id }) => id);
      if (ids.length > 0) markRead({ ids });
    }

    if (!hasUnread) return undefined;
    // After a failure the notifications stay unread.
    return navigationRef.addListener('state', () => void markOpenRecordRead().catch(() => undefined));
  }, [client, hasUnread, language, markRead]);
}
