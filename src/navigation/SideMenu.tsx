import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Fill, Row } from '../components/layout/Stack';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIdentity } from '../hooks/useIdentity';
import { useLocale } from '../locales/LocaleProvider';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { openTab, replaceRoutes } from './actions';
import { type MENU_DESTINATIONS, TAB_DESTINATIONS } from './destinations';
import { useDestinationBadge } from './useDestinationBadge';
import { SIDE_MENU_WIDTH } from './useHasSideMenu';
import { useMenuDestinations } from './useMenuDestinations';

type Destination = (typeof TAB_DESTINATIONS | typeof MENU_DESTINATIONS)[number];

const MAIN_DESTINATIONS = TAB_DESTINATIONS.filter(({ name }) => name !== 'More');

export function SideMenu({ selectedName }: { selectedName: string }): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const insets = useSafeAreaInsets();
  const { displayName, storeName } = useIdentity();
  const getBadge = useDestinationBadge();
  const menuDestinations = useMenuDestinations();

  function renderItem(
    { name, labelKey, icon, selectedIcon }: Destination,
    onPress: () => void,
  ): ReactElement {
    const isSelected = name === selectedName;
    const color = isSelected ? 'text' : 'secondaryText';
    const { count, hint } = getBadge(name);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={getText(labelKey)}
        accessibilityHint={hint}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.item, isSelected && styles.selectedItem]}
      >
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
        <Fill>
          <Text weight={isSelected ? 'bold' : 'medium'} color={color}>
            {getText(labelKey)}
          </Text>
        </Fill>
        <CountBadge count={count} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.menu, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap={10} style={styles.block}>
        <Logo size={36} />
        <Text variant="title">Granel</Text>
      </Row>
      <ScrollView role="tablist" contentContainerStyle={styles.items}>
        {MAIN_DESTINATIONS.map((destination) =>
          renderItem(destination, () => openTab({ screen: destination.name })),
        )}
        <Divider style={styles.divider} />
        {menuDestinations.map((destination) =>
          renderItem(destination, () =>
            replaceRoutes((routeName) => routeName === 'Tabs', [{ name: destination.name }]),
          ),
        )}
      </ScrollView>
      <Row gap={10} style={styles.block}>
        <Avatar name={displayName} size={36} />
        <Fill>
          <Text variant="label" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {storeName}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: {
    width: SIDE_MENU_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  block: { padding: 16 },
  items: { gap: 2, paddingHorizontal: 8 },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedItem: { backgroundColor: colors.summary },
  divider: { margin: 12 },
}));
