import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Column, Fill, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/LocaleProvider';

export const FIRST_WEEKDAY = 1;
const WEEKDAYS = Array.from({ length: 7 }, (_, index) => FIRST_WEEKDAY + index);

/** The props that `Calendar` passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (count: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const { getText, language } = useLocale();
  const date = dayjs(new Date(month.getFullYear(), month.getMonth())).locale(language);
  return (
    <Column gap={4}>
      <Row>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={getText('transfer.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Fill>
          <Text role="heading" variant="item" align="center">
            {date.format('MMMM YYYY')}
          </Text>
        </Fill>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={getText('transfer.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Fill key={weekday}>
            <Text variant="caption" weight="semibold" color="mutedText" align="center">
              {date.day(weekday).format('dd')}
            </Text>
          </Fill>
        ))}
      </Row>
    </Column>
  );
}
