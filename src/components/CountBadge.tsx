import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isUrgent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, isUrgent, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isUrgent && styles.urgent, style]}>
      <Text
        variant="caption"
        weight="bold"
        align="center"
        color={isUrgent ? 'onError' : 'onPrimary'}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  urgent: { backgroundColor: colors.error },
}));
