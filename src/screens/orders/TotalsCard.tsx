import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SummaryCard } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import type { OrderTotals } from '../../domain/totals';
import { useLocale } from '../../locales/LocaleProvider';

function AmountRow({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <Row>
      <Fill>
        <Text>{label}</Text>
      </Fill>
      <Text weight="semibold" isNumeric>
        {amount}
      </Text>
    </Row>
  );
}

export function TotalsCard({ totals }: { totals: Omit<OrderTotals, 'brands'> }): ReactElement {
  const { getText, formatMoney, formatPercent } = useLocale();
  const total = formatMoney(totals.totalCents);
  return (
    <SummaryCard style={styles.card}>
      {totals.proformaDiscountCents > 0 && (
        <>
          <AmountRow label={getText('orders.subtotal')} amount={formatMoney(totals.subtotalCents)} />
          <AmountRow
            label={getText('orders.proformaDiscount', { percent: formatPercent(totals.proformaBasisPoints) })}
            amount={`−${formatMoney(totals.proformaDiscountCents)}`}
          />
        </>
      )}
      <Row accessible aria-label={getText('orders.totalLabel', { total })}>
        <Fill>
          <Text weight="semibold">{getText('orders.totalExcludingTax')}</Text>
        </Fill>
        <Text variant="title" isNumeric>
          {total}
        </Text>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: 10 } });
