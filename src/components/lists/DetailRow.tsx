import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { Text } from '../Text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  trailing?: ReactNode;
}

/** One labelled, read-only value of a record. */
export function DetailRow({ icon, label, value, trailing }: DetailRowProps): ReactElement {
  return (
    <Row gap={12} style={styles.row}>
      <Icon name={icon} />
      <Fill>
        <Text variant="caption" color="mutedText">
          {label}
        </Text>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingHorizontal: 14, paddingVertical: 8 } });
