import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Chip } from '../../components/Chip';
import { FieldRow } from '../../components/forms/FieldRow';
import { buildTextSchema } from '../../components/forms/fieldSchemas';
import { FormTextField } from '../../components/forms/FormFields';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { Sheet } from '../../components/overlays/Sheet';
import {
  type DateRange,
  type DateRangePreset,
  formatDateInput,
  parseDateInput,
  resolveDateRange,
} from '../../domain/dateRange';
import { useLocale } from '../../locales/LocaleProvider';
import type { MessageKey } from '../../locales/messages';
import { useShareFileMutation } from '../../queries/files';
import { hasErrorCode } from '../../services/api/errors';
import { buildExportFile } from '../../services/api/transfer';

const PRESETS = [
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastMonth', unit: 'month', offset: 1 },
  { name: 'thisQuarter', unit: 'quarter', offset: 0 },
  { name: 'lastQuarter', unit: 'quarter', offset: 1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: 1 },
] as const;

/** A keypad with a separator. */
const DATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

const dateSchema = buildTextSchema((text) => (parseDateInput(text) ? undefined : 'transfer.dateError'));
const rangeSchema = object({
  from: dateSchema,
  to: dateSchema.test('order', 'transfer.rangeError' satisfies MessageKey, (_text, { parent }) => {
    const range = parseRange(parent as DateRange);
    return !range || range.from <= range.to;
  }),
});

function parseRange(texts: DateRange): DateRange | undefined {
  const from = parseDateInput(texts.from);
  const to = parseDateInput(texts.to);
  return from && to ? { from, to } : undefined;
}

function formatPreset(preset: DateRangePreset): DateRange {
  const { from, to } = resolveDateRange(preset);
  return { from: formatDateInput(from), to: formatDateInput(to) };
}

export function OrderExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { getText } = useLocale();
  const mutation = useShareFileMutation();
  const form = useForm({ resolver: yupResolver(rangeSchema), defaultValues: formatPreset(PRESETS[0]) });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const { submitForm, submitError } = useFormSubmit(form, async (texts) => {
    const range = parseRange(texts);
    if (!range) return;
    const title = `${getText('navigation.orders')} ${range.from} ${range.to}`;
    try {
      await mutation.mutateAsync(buildExportFile('orders', title, range));
      onClose();
    } catch (error) {
      // A download has no problem document, and the form has ruled out every other cause of a 422.
      if (!hasErrorCode(error, 'validation_failed')) throw error;
      form.setError('to', { message: 'transfer.rangeTooLong' satisfies MessageKey });
    }
  });

  return (
    <Sheet
      title={getText('transfer.exportTitle.orders')}
      onClose={onClose}
      footer={
        <SaveFooter
          icon="export-variant"
          label={getText('transfer.export')}
          error={submitError}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.presets}>
        {PRESETS.map((preset) => {
          const texts = formatPreset(preset);
          return (
            <Chip
              key={preset.name}
              label={getText(`transfer.presets.${preset.name}`)}
              isSelected={texts.from === from && texts.to === to}
              onPress={() => form.reset(texts)}
            />
          );
        })}
      </View>
      <FieldRow>
        {(['from', 'to'] as const).map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={getText(`transfer.${name}`)}
            placeholder={getText('transfer.datePlaceholder')}
            keyboardType={DATE_KEYBOARD_TYPE}
          />
        ))}
      </FieldRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
