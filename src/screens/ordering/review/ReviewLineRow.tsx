import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/layout/Stack';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import type { FlaggedLine, PricedLine } from '../../../domain/draftPricing';
import { exceedsStock } from '../../../domain/stock';
import { useLocale } from '../../../locales/LocaleProvider';
import { createThemedStyles } from '../../../theme/theme';
import { describePriceSource } from '../../orders/describePriceSource';
import { QuantityStepper } from '../shared/QuantityStepper';
import { StockText } from '../shared/StockText';
import { useLineEditor } from '../shared/useLineEditor';

interface LineRowProps<T> {
  draftId: string;
  item: T;
}

export function PricedLineRow({ draftId, item }: LineRowProps<PricedLine>): ReactElement {
  const { line, product, price, lineTotalCents, previousUnitPriceCents } = item;
  const styles = useStyles();
  const locale = useLocale();
  const { getText, formatMoney } = locale;

  return (
    <Row gap={12} style={styles.row}>
      <ProductThumbnail productId={product.id} size={40} />
      <Fill gap={2}>
        <Row>
          <Fill>
            <Text weight="semibold">{product.name}</Text>
          </Fill>
          <Text weight="bold" isNumeric>
            {formatMoney(lineTotalCents)}
          </Text>
        </Row>
        <Row gap={4}>
          <Fill>
            <Text variant="caption">
              {getText('ordering.each', { price: formatMoney(price.unitPriceCents) })}
            </Text>
            <Text variant="caption" color="primary">
              {describePriceSource(price, locale)}
            </Text>
            {product.stock !== null && exceedsStock(product, line.qty) && (
              <StockText stock={product.stock} hasShortage />
            )}
            {previousUnitPriceCents !== null && (
              <Text variant="caption" weight="semibold" color="warningText">
                {getText('ordering.previousPrice', { price: formatMoney(previousUnitPriceCents) })}
              </Text>
            )}
          </Fill>
          <QuantityStepper key={product.id} draftId={draftId} product={product} qty={line.qty} />
        </Row>
      </Fill>
    </Row>
  );
}

export function FlaggedLineRow({
  draftId,
  item: { line, availability },
}: LineRowProps<FlaggedLine>): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const { removeWithUndo } = useLineEditor(draftId);
  return (
    <Row gap={12} style={styles.row}>
      <Fill gap={4}>
        <Text weight="semibold">{`${line.qty} × ${line.name} · ${line.sku}`}</Text>
        <Row>
          <StatusBadge
            tone="danger"
            icon="alert-circle-outline"
            label={getText(`ordering.${availability}`)}
          />
        </Row>
      </Fill>
      <Button
        isCompact
        variant="danger"
        label={getText('common.remove')}
        accessibilityLabel={getText('ordering.removeProduct', { name: line.name })}
        onPress={() => removeWithUndo(line.productId)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.input },
}));
