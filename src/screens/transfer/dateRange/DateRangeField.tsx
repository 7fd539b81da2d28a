import dayjs from 'dayjs';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { Button } from '../../../components/Button';
import type { FieldProps } from '../../../components/forms/FieldFrame';
import { PickerField } from '../../../components/forms/PickerField';
import { Sheet } from '../../../components/overlays/Sheet';
import type { DateRange } from '../../../domain/dateRange';
import type { Locale } from '../../../locales/createLocale';
import type { Language } from '../../../locales/defineMessages';
import { useLocale } from '../../../locales/LocaleProvider';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader, FIRST_WEEKDAY } from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

interface DateRangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function formatRange({ from, to }: DateRange, { formatDate }: Locale): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** The library announces each month to screen readers in its own locale. */
function setCalendarLocale(language: Language): void {
  const date = dayjs().locale(language);
  LocaleConfig.locales[language] = {
    monthNames: Array.from({ length: 12 }, (_, month) => date.month(month).format('MMMM')),
    dayNames: Array.from({ length: 7 }, (_, weekday) => date.day(weekday).format('dddd')),
  };
  LocaleConfig.defaultLocale = language;
}

function DateRangeSheet({
  value,
  onChange,
  onClose,
}: DateRangeProps & { onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { getText, language } = locale;
  const [range, setRange] = useState(value);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  useEffect(() => setCalendarLocale(language), [language]);

  function selectDate(date: string): void {
    const otherDate = isChoosingEnd ? range.from : date;
    setRange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setIsChoosingEnd(!isChoosingEnd);
  }

  function confirmRange(): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet
      title={getText(isChoosingEnd ? 'transfer.chooseLastDay' : 'transfer.chooseDates')}
      onClose={onClose}
      footer={
        <Button
          label={getText('transfer.useRange', { range: formatRange(range, locale) })}
          onPress={confirmRange}
        />
      }
    >
      <Calendar
        initialDate={value.from}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={CalendarHeader}
        dayComponent={({ date }) => date && <CalendarDay date={date} range={range} onPress={selectDate} />}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function DateRangeField({ value, onChange, ...field }: FieldProps & DateRangeProps): ReactElement {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-range-outline"
        valueLabel={formatRange(value, locale)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

// The height of a month of six weeks, so that the arrows stay under the thumb.
const styles = StyleSheet.create({ calendar: { minHeight: 360 } });
