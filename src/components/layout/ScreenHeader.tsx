import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../theme/metrics';
import { Text } from '../Text';
import { Fill, Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, actions }: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {leading}
      <Fill>
        <Text
          role="heading"
          variant={subtitle === undefined ? 'title' : 'section'}
          weight="bold"
          numberOfLines={subtitle === undefined ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
});
