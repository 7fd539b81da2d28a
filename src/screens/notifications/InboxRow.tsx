import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleProvider';
import type { Notification } from '../../services/api/schema';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';
import { getAppearance } from './appearance';

interface InboxRowProps {
  notification: Notification;
  onPress: () => void;
}

export function InboxRow({ notification, onPress }: InboxRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { getText, formatDay, formatTime } = useLocale();
  const { type, title, body, createdAt, read } = notification;
  const { icon, tone } = getAppearance(type);
  // An unread row has no day heading above it.
  const time = read || dayjs().isSame(createdAt, 'day') ? formatTime(createdAt) : formatDay(createdAt);

  return (
    <Touchable
      aria-label={[title, body, time, !read && getText('notifications.unread')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={!read && styles.unread}
    >
      <Row gap={12} style={styles.row}>
        <View
          style={[
            styles.iconFrame,
            { backgroundColor: tones[tone].fill, borderColor: tones[tone][read ? 'fill' : 'border'] },
          ]}
        >
          <Icon name={icon} tone={tone} />
        </View>
        <Fill>
          <Text variant="item" weight={read ? 'medium' : 'bold'} numberOfLines={2}>
            {title}
          </Text>
          <Text color="secondaryText" numberOfLines={2}>
            {body}
          </Text>
        </Fill>
        <Column style={styles.trailing}>
          <Text
            variant="caption"
            weight={read ? 'regular' : 'bold'}
            color={read ? 'mutedText' : 'primary'}
            isNumeric
          >
            {time}
          </Text>
          {!read && <View style={styles.dot} />}
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: PAGE_PADDING, paddingVertical: 11 },
  unread: { backgroundColor: colors.highlight },
  iconFrame: { padding: 10, borderWidth: 1, borderRadius: radii.pill },
  trailing: { alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 3 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
