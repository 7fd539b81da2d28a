import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import type { BrandProgress } from '../../../domain/totals';
import { useLocale } from '../../../locales/LocaleProvider';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

export const BrandMinimumBar = memo(function BrandMinimumBar({
  brandName,
  subtotalCents,
  minimumCents,
  missingCents,
  progressPercent,
}: BrandProgress): ReactElement {
  const styles = useStyles();
  const { getText, formatMoney, formatPercent } = useLocale();
  const isMet = missingCents === 0;
  const color = isMet ? 'primary' : 'warningText';
  const amounts =
    minimumCents > 0
      ? `${formatMoney(subtotalCents)} / ${formatMoney(minimumCents)}`
      : formatMoney(subtotalCents);
  const metKey = minimumCents > 0 ? 'ordering.minimumMet' : 'ordering.noMinimum';
  const status = isMet ? getText(metKey) : getText('ordering.addMore', { amount: formatMoney(missingCents) });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={brandName}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPercent}
      aria-valuetext={`${amounts}. ${status}`}
    >
      <Row gap={4}>
        <Text variant="label" weight="bold" numberOfLines={1} style={styles.name}>
          {brandName}
        </Text>
        {isMet && <Icon name="check-circle" size={14} />}
        <Text variant="caption" weight="semibold" color={color}>
          {status}
        </Text>
      </Row>
      <Row>
        <View style={styles.track}>
          <View style={[styles.bar, isMet && styles.metBar, { width: `${progressPercent}%` }]} />
        </View>
        <Text variant="caption" color="secondaryText" isNumeric>
          {amounts}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          align="right"
          isNumeric
          style={styles.percent}
        >
          {formatPercent(progressPercent * 100)}
        </Text>
      </Row>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  name: { flex: 1 },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.warningBar },
  metBar: { backgroundColor: colors.primary },
  percent: { minWidth: 34 },
}));
