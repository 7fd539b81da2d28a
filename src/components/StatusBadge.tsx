import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusBadgeProps {
  tone: Tone;
  label: string;
  icon?: IconName;
}

export function StatusBadge({ tone, label, icon }: StatusBadgeProps): ReactElement {
  const { fill, border, text } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
