import type { ReactElement } from 'react';
import { Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import type { DayTotals } from '../../domain/dayTotals';
import { useLocale } from '../../locales/LocaleProvider';

export function DayHeading({ timestamp, totals }: { timestamp: string; totals: DayTotals }): ReactElement {
  const { getText, formatDay, formatMoney } = useLocale();
  return (
    <Row gap={4}>
      <Text role="heading" variant="label">
        {formatDay(timestamp)}
      </Text>
      {totals.isComplete && totals.orderCount > 0 && (
        <>
          <Fill>
            <Text variant="label" weight="regular" color="mutedText">
              {`· ${getText('orders.orderCount', { count: totals.orderCount })}`}
            </Text>
          </Fill>
          <Text variant="label" weight="regular" color="mutedText" isNumeric>
            {formatMoney(totals.totalCents)}
          </Text>
        </>
      )}
    </Row>
  );
}
