import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress}>
      <Row gap={12} style={styles.row}>
        <Icon name={ICONS[role][isSelected ? 'selected' : 'unselected']} />
        <Fill>
          <Text variant="item" weight={isSelected ? 'bold' : 'medium'}>
            {label}
          </Text>
        </Fill>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 13 } });
