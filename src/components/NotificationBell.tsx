import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../locales/LocaleProvider';
import { useNotificationSummaryQuery } from '../queries/notifications';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const count = useNotificationSummaryQuery().data?.unreadCount ?? 0;

  return (
    <Touchable
      aria-label={count === 0 ? getText('notifications.title') : getText('notifications.bell', { count })}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="bell-outline" size={26} color="text" />
      <CountBadge count={count} isUrgent style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginRight: -8 },
  badge: { position: 'absolute', top: 2, right: 1 },
});
