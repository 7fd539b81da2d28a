import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../hooks/useIsTablet';
import { useLocale } from '../locales/LocaleProvider';
import { createThemedStyles } from '../theme/theme';
import { TAB_DESTINATIONS } from './destinations';
import { useDestinationBadge } from './useDestinationBadge';

/** Five labels share the width of a small phone, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { getText } = useLocale();
  const isTablet = useIsTablet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const getBadge = useDestinationBadge();
  if (isTablet || isKeyboardVisible) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_DESTINATIONS.map(({ name, labelKey, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'onSelected' : 'secondaryText';
        const { count, hint } = getBadge(name);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={getText(labelKey)}
            accessibilityHint={hint}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {getText(labelKey)}
            </Text>
            <CountBadge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: 17, paddingVertical: 4, borderRadius: 15, overflow: 'hidden' },
  badge: { position: 'absolute', top: 3, left: '56%' },
  selectedIndicator: { backgroundColor: colors.summary },
}));
