import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** A text button at the end of the notice. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the page for as long as its cause does. */
export function Notice({
  tone,
  title,
  message,
  icon = 'alert-circle-outline',
  action,
  style,
}: NoticeProps): ReactElement {
  const { fill, border, text } = useAppTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]}>
      <Icon name={icon} tone={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <Text weight="semibold" style={{ color: text }}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" style={{ color: text }}>
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: 10 },
});
