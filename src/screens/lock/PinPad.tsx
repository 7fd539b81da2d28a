import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { type IconKey, Keypad } from './Keypad';

export interface PinPadProps {
  title: string;
  hint: string;
  /** Replaces `hint`. */
  error?: string;
  pin: string;
  dotCount: number;
  extraKey?: IconKey;
  footer?: ReactNode;
  onChange: (pin: string) => void;
}

export function PinPad({
  title,
  hint,
  error,
  pin,
  dotCount,
  extraKey,
  footer,
  onChange,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  // The screen reader's focus stays on the keypad when the step changes or fails.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(error ?? title);
  }, [error, title]);

  return (
    <Column gap={12}>
      <Column gap={4}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text
          color={error ? 'error' : 'secondaryText'}
          weight={error ? 'semibold' : 'regular'}
          align="center"
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      </Column>
      <Row
        accessible
        role="img"
        aria-label={getText('lock.digitCount', { count: pin.length })}
        gap={16}
        style={styles.dots}
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <Keypad
        extraKey={extraKey}
        onDigit={(digit) => onChange(pin + digit)}
        onDelete={() => onChange(pin.slice(0, -1))}
      />
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Column>
  );
}

// The minimum heights keep the keys still when the message or the footer changes.
const useStyles = createThemedStyles(({ colors }) => ({
  message: { minHeight: 40, maxWidth: 320, alignSelf: 'center' },
  dots: { alignSelf: 'center', marginBottom: 16 },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.outline },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  footer: { minWidth: 264, minHeight: 56, alignSelf: 'center', justifyContent: 'flex-end' },
}));
