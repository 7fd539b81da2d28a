import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Card } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import type { DailySales } from '../../services/api/schema';
import { calculateAxisMaxCents, formatAxisLabel } from './salesAxis';
import { SalesBars } from './SalesBars';

interface SalesCardProps {
  /** Oldest first. */
  salesByDay: DailySales[];
  isFromToday: boolean;
}

export function SalesCard({ salesByDay, isFromToday }: SalesCardProps): ReactElement | null {
  const locale = useLocale();
  const { getText, formatMoney, language } = locale;
  const lastIndex = salesByDay.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);

  const days = salesByDay.map(({ date, total, orderCount }, index) => ({
    label:
      index === lastIndex && isFromToday
        ? getText('common.today')
        : dayjs(date).locale(language).format('D MMM'),
    cents: parseDecimal(total),
    orderCount,
  }));
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  const dailyCents = days.map(({ cents }) => cents);
  const totalCents = dailyCents.reduce((sum, cents) => sum + cents, 0);
  const axisMaxCents = calculateAxisMaxCents(dailyCents);
  const selectedLabel = `${selectedDay.label} · ${getText('orders.orderCount', { count: selectedDay.orderCount })}`;

  function renderCaption(text: string | undefined): ReactElement {
    return (
      <Text variant="caption" color="mutedText">
        {text}
      </Text>
    );
  }

  return (
    <Card>
      <Row style={styles.figures}>
        <View accessible>
          {renderCaption(getText('home.sales.title'))}
          <Text variant="section" weight="bold" isNumeric>
            {formatMoney(totalCents)}
          </Text>
        </View>
        <View accessible style={styles.selectedFigure}>
          {renderCaption(selectedLabel)}
          <Text variant="section" weight="bold" color="primary" isNumeric>
            {formatMoney(selectedDay.cents)}
          </Text>
        </View>
      </Row>
      {totalCents === 0 ? (
        <Hint icon="chart-bar" text={getText('home.sales.empty')} />
      ) : (
        <Row style={styles.chart}>
          <View aria-hidden style={styles.amountAxis}>
            {renderCaption(formatAxisLabel(axisMaxCents, locale))}
            {renderCaption(formatAxisLabel(0, locale))}
          </View>
          <Fill gap={4}>
            <SalesBars
              dailyCents={dailyCents}
              axisMaxCents={axisMaxCents}
              selectedIndex={selectedIndex}
              selectedText={`${selectedLabel} · ${formatMoney(selectedDay.cents)}`}
              onSelect={setSelectedIndex}
            />
            <Row aria-hidden gap={0}>
              <View style={styles.firstDate}>{renderCaption(days[0]?.label)}</View>
              <View style={styles.middleDate}>{renderCaption(days[7]?.label)}</View>
              <Text variant="caption" weight="bold" align="right" style={styles.lastDate}>
                {days[lastIndex]?.label}
              </Text>
            </Row>
          </Fill>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap' },
  selectedFigure: { flexGrow: 1, alignItems: 'flex-end' },
  chart: { alignItems: 'stretch', paddingTop: 8 },
  // The margins center the two labels on the top and bottom grid lines.
  amountAxis: { justifyContent: 'space-between', marginTop: -8, marginBottom: 13 },
  // Each `flex` is a number of bars, which centers the middle date under the eighth of 14.
  firstDate: { flex: 5 },
  middleDate: { flex: 5, alignItems: 'center' },
  lastDate: { flex: 4 },
});
