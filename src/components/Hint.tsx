import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stack';
import { Text } from './Text';

interface HintProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** A line of small explanatory text with an icon. */
export function Hint({ text, icon = 'information-outline', color = 'mutedText' }: HintProps): ReactElement {
  return (
    <Row gap={5} style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, text: { flexShrink: 1 } });
