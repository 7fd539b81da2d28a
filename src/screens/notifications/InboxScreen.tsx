import dayjs from 'dayjs';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/layout/StateMessage';
import { PagedList } from '../../components/lists/PagedList';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import {
  useMarkReadMutation,
  useNotificationsQuery,
  useNotificationSummaryQuery,
} from '../../queries/notifications';
import type { Notification, NotificationKind } from '../../services/api/schema';
import { NOTIFICATION_KINDS } from '../../services/push/alertRules';
import { useServices } from '../../services/ServicesContext';
import { PAGE_PADDING } from '../../theme/metrics';
import { InboxRow } from './InboxRow';
import { openRecord } from './recordRoutes';

function MarkAllReadButton({ upToId }: { upToId: number }): ReactElement {
  const { getText } = useLocale();
  const { system } = useServices().push;
  const showError = useErrorToast();
  const { mutate: markRead, isPending } = useMarkReadMutation();

  function markAllRead(): void {
    markRead({ upToId }, { onError: showError });
    system.dismissNotifications().catch(() => undefined);
  }

  return (
    <WriteButton
      variant="text"
      label={getText('notifications.markAllRead')}
      isLoading={isPending}
      onPress={markAllRead}
      style={styles.headerButton}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { getText, formatDay, formatNumber } = useLocale();
  const [kind, setKind] = useState<NotificationKind | undefined>();
  const query = useNotificationsQuery(kind);
  const { data: summary } = useNotificationSummaryQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const items = useMemo(
    () =>
      query.items && [...query.items.filter(({ read }) => !read), ...query.items.filter(({ read }) => read)],
    [query.items],
  );
  const kindOptions = [
    { value: undefined, label: getText('common.all') },
    ...NOTIFICATION_KINDS.map((value) => ({ value, label: getText(`navigation.${value}`) })),
  ];

  function getSectionTitle({ read, createdAt }: Notification): string {
    if (read)
      return dayjs().isSame(createdAt, 'day') ? getText('notifications.earlierToday') : formatDay(createdAt);
    const title = getText('notifications.unread');
    return kind === undefined && summary ? `${title} · ${formatNumber(summary.unreadCount)}` : title;
  }

  function openNotification(notification: Notification): void {
    openRecord(notification);
    if (!notification.read) markRead({ ids: [notification.id] });
  }

  function renderNotification({ item, index }: { item: Notification; index: number }): ReactElement {
    const sectionTitle = getSectionTitle(item);
    const previousItem = items?.[index - 1];
    return (
      <>
        {previousItem && getSectionTitle(previousItem) === sectionTitle ? (
          <Divider />
        ) : (
          <Text role="heading" variant="label" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        )}
        <InboxRow notification={item} onPress={() => openNotification(item)} />
      </>
    );
  }

  return (
    <Screen
      isForm
      title={getText('notifications.title')}
      actions={summary && summary.unreadCount > 0 && <MarkAllReadButton upToId={summary.lastId} />}
    >
      <FilterChips options={kindOptions} value={kind} onChange={setKind} />
      <PagedList
        query={{ ...query, items }}
        filterKey={kind}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderNotification}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StateMessage
            icon="bell-outline"
            title={getText('notifications.emptyTitle')}
            message={getText(kind ? 'notifications.emptyFilterMessage' : 'notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginRight: -8 },
  list: { paddingBottom: 4 },
  sectionTitle: { paddingHorizontal: PAGE_PADDING, paddingTop: 14, paddingBottom: 8 },
});
