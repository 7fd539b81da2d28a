import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The most lines of `title` and of `subtitle`. */
  maxLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  maxLineCount = 2,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap={12} style={[styles.row, onPress && styles.withChevron]}>
      {leading}
      <Fill gap={2}>
        <Text variant="item" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {children}
      </Fill>
      <Row gap={4}>
        {trailing}
        {onPress && <Icon name="chevron-right" />}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 14, paddingVertical: 10 },
  withChevron: { paddingRight: 8 },
});
