import dayjs, { type Dayjs } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import quarterOfYear from 'dayjs/plugin/quarterOfYear';

dayjs.extend(customParseFormat);
dayjs.extend(quarterOfYear);

/** Both days are included, as YYYY-MM-DD. */
export interface DateRange {
  from: string;
  to: string;
}

export interface DateRangePreset {
  unit: 'month' | 'quarter' | 'year';
  /** 0 for the current period, 1 for the one before. */
  offset: number;
}

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export function resolveDateRange({ unit, offset }: DateRangePreset, today: Dayjs = dayjs()): DateRange {
  const day = today.subtract(offset, unit);
  return { from: day.startOf(unit).format(ISO_DATE_FORMAT), to: day.endOf(unit).format(ISO_DATE_FORMAT) };
}

export function formatDateInput(date: string): string {
  return dayjs(date).format('DD/MM/YYYY');
}

/** Parses a typed date, day first as in both of the app's languages. Returns undefined if there is no such day. */
export function parseDateInput(text: string): string | undefined {
  const paddedText = text
    .trim()
    .split(/[\s./-]+/)
    .map((part) => part.padStart(2, '0'))
    .join('/');
  const date = dayjs(paddedText, ['DD/MM/YYYY', 'DD/MM/YY', 'YYYY/MM/DD'], true);
  return date.isValid() ? date.format(ISO_DATE_FORMAT) : undefined;
}
