import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { Text } from '../Text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Ends the line of `label`, which leaves the whole width to `value`. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** One labelled, read-only value of a record. */
export function DetailRow({ icon, label, value, badge, trailing }: DetailRowProps): ReactElement {
  return (
    <Row gap={12} style={styles.row}>
      <Icon name={icon} />
      <Fill>
        <Row>
          <Fill>
            <Text variant="caption" color="mutedText">
              {label}
            </Text>
          </Fill>
          {badge}
        </Row>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingHorizontal: 14, paddingVertical: 8 } });
