import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { UnitPrice } from '../../../domain/pricing';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Product } from '../../../services/api/schema';
import { describePriceSource } from '../../orders/describePriceSource';
import { StockText } from '../shared/StockText';

interface ProductHeadingProps {
  product: Product;
  hasShortage: boolean;
  brandName?: string;
}

export function ProductHeading({ product, hasShortage, brandName }: ProductHeadingProps): ReactElement {
  return (
    <View>
      <Text variant="item">{product.name}</Text>
      <Text variant="caption" color="secondaryText">
        {[brandName, product.sku].filter(Boolean).join(' · ')}
        {product.stock !== null && (
          <>
            {' · '}
            <StockText stock={product.stock} hasShortage={hasShortage} />
          </>
        )}
      </Text>
    </View>
  );
}

export function ProductPrice({ price }: { price: UnitPrice }): ReactElement {
  const locale = useLocale();
  const listPrice = locale.formatMoney(price.listPriceCents);
  return (
    <View>
      <View style={styles.amounts}>
        <Text variant="item" weight="bold" isNumeric>
          {locale.formatMoney(price.unitPriceCents)}
        </Text>
        {price.listPriceCents !== price.unitPriceCents && (
          <Text
            aria-label={`${locale.getText('orders.priceSource.list')} ${listPrice}`}
            variant="caption"
            color="mutedText"
            isNumeric
            style={styles.listPrice}
          >
            {listPrice}
          </Text>
        )}
      </View>
      <Text variant="caption" color="primary">
        {describePriceSource(price, locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  listPrice: { textDecorationLine: 'line-through' },
});
