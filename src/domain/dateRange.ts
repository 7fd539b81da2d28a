import dayjs, { type Dayjs } from 'dayjs';
import quarterOfYear from 'dayjs/plugin/quarterOfYear';

dayjs.extend(quarterOfYear);

/** Both days are included, as YYYY-MM-DD. */
export interface DateRange {
  from: string;
  to: string;
}

interface DateRangePreset {
  unit: 'month' | 'quarter' | 'year';
  /** 0 for the current period, 1 for the one before. */
  offset: number;
}

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export function resolveDateRange({ unit, offset }: DateRangePreset, today: Dayjs = dayjs()): DateRange {
  const day = today.subtract(offset, unit);
  return { from: day.startOf(unit).format(ISO_DATE_FORMAT), to: day.endOf(unit).format(ISO_DATE_FORMAT) };
}
