import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetWriteNotice } from '../../components/overlays/SheetWriteNotice';
import { WriteButton } from '../../components/WriteButton';
import { type DateRange, resolveDateRange } from '../../domain/dateRange';
import { useLocale } from '../../locales/LocaleProvider';
import { useShareFileMutation } from '../../queries/files';
import { hasErrorCode } from '../../services/api/errors';
import { buildExportFile } from '../../services/api/transfer';
import { DateRangeField } from './dateRange/DateRangeField';

const PRESETS = [
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastMonth', unit: 'month', offset: 1 },
  { name: 'thisQuarter', unit: 'quarter', offset: 0 },
  { name: 'lastQuarter', unit: 'quarter', offset: 1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: 1 },
] as const;

export function OrderExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { getText } = useLocale();
  const mutation = useShareFileMutation();
  const [range, setRange] = useState(() => resolveDateRange(PRESETS[0]));
  // A download has no problem document, and the picker rules out every other cause of a 422.
  const isRangeTooLong = hasErrorCode(mutation.error, 'validation_failed');

  function changeRange(nextRange: DateRange): void {
    setRange(nextRange);
    if (mutation.isError) mutation.reset();
  }

  function exportOrders(): void {
    const title = `${getText('navigation.orders')} ${range.from} ${range.to}`;
    mutation.mutate(buildExportFile('orders', title, range), { onSuccess: onClose });
  }

  return (
    <Sheet
      title={getText('transfer.exportTitle.orders')}
      onClose={onClose}
      footer={
        <>
          <SheetWriteNotice error={isRangeTooLong ? null : mutation.error} />
          <WriteButton
            icon="export-variant"
            label={getText('transfer.export')}
            isLoading={mutation.isPending}
            onPress={exportOrders}
          />
        </>
      }
    >
      <View style={styles.presets}>
        {PRESETS.map((preset) => {
          const presetRange = resolveDateRange(preset);
          return (
            <Chip
              key={preset.name}
              label={getText(`transfer.presets.${preset.name}`)}
              isSelected={presetRange.from === range.from && presetRange.to === range.to}
              onPress={() => changeRange(presetRange)}
            />
          );
        })}
      </View>
      <DateRangeField
        label={getText('transfer.dates')}
        error={isRangeTooLong ? getText('transfer.rangeTooLong') : undefined}
        value={range}
        onChange={changeRange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
