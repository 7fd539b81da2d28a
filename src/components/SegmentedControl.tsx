import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<T extends string>({
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.group, isDisabled && styles.disabled, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
          >
            <Text
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.6 },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.primary },
}));
