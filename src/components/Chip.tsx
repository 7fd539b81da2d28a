import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** "radio" if selecting this chip clears the others. */
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function Chip({ label, isSelected, onPress, role = 'radio', isDisabled }: ChipProps): ReactElement {
  const styles = useStyles();
  const labelColor = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color="onSelected" />}
        <Text
          variant="label"
          color={isDisabled ? 'onDisabled' : labelColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface MenuChipProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A chip that shows the current choice and opens a picker. */
export function MenuChip({ label, accessibilityLabel, onPress }: MenuChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <View style={[styles.chip, styles.menu]}>
        <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
  selected: { paddingLeft: 10, borderColor: colors.primary, backgroundColor: colors.selected },
  menu: { paddingRight: 8, borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
