import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A smaller button for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled' | 'disabledText',
  { label: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { label: 'onButton', fill: 'button' },
  tonal: { label: 'onSelected', fill: 'input' },
  outline: { label: 'primary', border: 'outline' },
  danger: { label: 'error', border: 'error' },
  text: { label: 'primary' },
  disabled: { label: 'onDisabled', fill: 'disabled' },
  disabledText: { label: 'onDisabled' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const disabledVariant = variant === 'text' ? 'disabledText' : 'disabled';
  const { label: labelColor, fill, border } = VARIANT_COLORS[isDisabled ? disabledVariant : variant];
  const isSmall = isCompact || variant === 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isSmall && styles.large,
        variant === 'text' && styles.text,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text
        variant={isSmall ? 'body' : 'item'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  large: { minHeight: 48, paddingHorizontal: 20 },
  text: { paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
