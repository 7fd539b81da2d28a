import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Column } from '../layout/Stack';
import { Text } from '../Text';

/** `progress` goes from 0 to 1. */
export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const { getText, formatPercent } = useLocale();
  const percent = Math.floor(progress * 100);
  const label =
    percent < 100
      ? getText('transfer.sending', { percent: formatPercent(percent * 100) })
      : getText('transfer.processing');

  return (
    <Column gap={6} accessible role="progressbar" aria-label={label}>
      <Text variant="label" color="secondaryText" isNumeric>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: 6, backgroundColor: colors.primary },
}));
