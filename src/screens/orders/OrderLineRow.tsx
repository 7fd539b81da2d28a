import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Fill, Row } from '../../components/layout/Stack';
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
    <Row gap={12} style={styles.row}>
      <ProductThumbnail productId={line.productId} size={44} />
      <Fill gap={2}>
        <Text variant="item">{line.name}</Text>
        <Text variant="caption" color="secondaryText">{`${line.brandName} · ${line.sku}`}</Text>
        <Row>
          <Fill>
            <Text variant="caption" weight="semibold">
              {`${formatNumber(line.qty)} × ${formatMoney(parseDecimal(line.unitPrice))}`}
            </Text>
            <Text variant="caption" color="primary">
              {source}
            </Text>
          </Fill>
          <Text weight="bold" isNumeric>
            {formatMoney(parseDecimal(line.lineTotal))}
          </Text>
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 10 } });
