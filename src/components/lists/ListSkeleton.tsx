import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Column, Fill, Row } from '../layout/Stack';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  return (
    <Column accessible role="progressbar" aria-label={getText('common.loading')} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Row key={opacity} gap={12} style={[styles.row, { opacity }]}>
          <View style={styles.thumbnail} />
          <Fill gap={10}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </Fill>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: PAGE_PADDING, paddingVertical: 4 },
  row: { padding: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  thumbnail: { width: 44, height: 44, borderRadius: radii.card, backgroundColor: colors.input },
  line: { width: '45%', height: 12, borderRadius: radii.pill, backgroundColor: colors.input },
  longLine: { width: '75%' },
}));
