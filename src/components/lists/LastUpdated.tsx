import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';

export function LastUpdated({ timestampMs }: { timestampMs: number }): ReactElement {
  const { getText, formatDateTime } = useLocale();
  return (
    <Row gap={4} style={styles.row}>
      <Icon name="refresh" size={14} color="mutedText" />
      <Text variant="caption" color="mutedText">
        {getText('common.lastUpdated', { time: formatDateTime(timestampMs) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', paddingVertical: 6 } });
