import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  /** Sits to the left of the zero. */
  extraKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function Keypad({ extraKey, onDigit, onDelete }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const isCompact = useIsShortWindow();
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const columnGap = isCompact ? 8 : 24;

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <Text variant={isCompact ? 'title' : 'display'} weight="semibold" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: IconKey): ReactElement => (
    <Touchable aria-label={label} onPress={() => onPress()} style={keyStyle}>
      <Icon name={icon} size={28} />
    </Touchable>
  );

  return (
    <Column gap={isCompact ? 8 : 12} style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={columnGap}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={columnGap}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({ icon: 'backspace-outline', label: getText('lock.deleteDigit'), onPress: onDelete })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { alignSelf: 'center' },
  key: { width: 72, height: 72, alignItems: 'center', borderRadius: radii.pill },
  compactKey: { width: 83, height: 50 },
  digitKey: { backgroundColor: colors.summary },
}));
