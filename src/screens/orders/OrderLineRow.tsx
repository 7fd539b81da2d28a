import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import type { OrderLine } from '../../services/api/schema';
import { describePriceSource } from './describePriceSource';

export function OrderLineRow({ line }: { line: OrderLine }): ReactElement {
  const locale = useLocale();
  const { formatMoney, formatNumber } = locale;
  const source = describePriceSource(
    { source: line.priceSource, discountBasisPoints: parseDecimal(line.discountPercent) },
    locale,
  );
  return (
    <ListRow
      title={line.name}
      subtitle={`${line.brandName} · ${line.sku}`}
      leading={<ProductThumbnail productId={line.productId} size={44} />}
      trailing={
        <Text weight="bold" isNumeric>
          {formatMoney(parseDecimal(line.lineTotal))}
        </Text>
      }
    >
      <Text variant="caption" color="primary">
        <Text
          variant="caption"
          weight="semibold"
        >{`${formatNumber(line.qty)} × ${formatMoney(parseDecimal(line.unitPrice))}`}</Text>
        {` · ${source}`}
      </Text>
    </ListRow>
  );
}
