import type { ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/LocaleProvider';

const LOW_STOCK_THRESHOLD = 10;

export function StockText({ stock, hasShortage }: { stock: number; hasShortage: boolean }): ReactElement {
  const { getText, formatNumber } = useLocale();
  const values = { stock: formatNumber(stock) };
  if (stock >= LOW_STOCK_THRESHOLD && !hasShortage) return <>{getText('ordering.inStock', values)}</>;
  return (
    <Text variant="caption" weight="semibold" color="warningText">
      {getText(stock > 0 ? 'ordering.lowStock' : 'ordering.outOfStock', values)}
    </Text>
  );
}
