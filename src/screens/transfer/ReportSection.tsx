import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

interface ReportSectionProps<T> {
  title: string;
  rows: readonly T[];
  /** The number of items in `rows`, if a row can hold several. */
  listedCount?: number;
  /** Greater than `listedCount` if the store listed only the first ones. */
  totalCount?: number;
  renderRow: (row: T) => ReactElement;
}

/** A list of an import report that starts short, so that the sections below it stay within reach. */
export function ReportSection<T>({
  title,
  rows,
  listedCount = rows.length,
  totalCount = listedCount,
  renderRow,
}: ReportSectionProps<T>): ReactElement | null {
  const { getText, formatNumber } = useLocale();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  const hasHiddenRows = visibleCount < rows.length;

  return (
    <>
      <SectionHeader title={title}>
        <Text variant="label" color="mutedText">
          {formatNumber(totalCount)}
        </Text>
      </SectionHeader>
      <RowGroup>
        {rows.slice(0, visibleCount).map((row, index) => (
          <View key={index}>{renderRow(row)}</View>
        ))}
        {hasHiddenRows && (
          <Button
            variant="text"
            label={getText('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
      {!hasHiddenRows && totalCount > listedCount && (
        <Hint text={getText('transfer.notListed', { number: formatNumber(totalCount - listedCount) })} />
      )}
    </>
  );
}
