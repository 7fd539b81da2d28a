import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input, and its error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useVoiceOverAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={6} style={style}>
      <Text variant="label" color={error === undefined ? 'secondaryText' : 'error'}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface InputBoxProps extends Pick<FieldProps, 'error' | 'icon' | 'isDisabled'> {
  isFocused?: boolean;
  children: ReactNode;
}

export function InputBox({ error, icon, isDisabled, isFocused, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={20} />}
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 10,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.outline },
  invalid: { borderColor: colors.error, backgroundColor: colors.surface },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.surface },
}));
