import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import type { Product } from '../../services/api/schema';
import { selectBrandsById } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

function Availability({ product: { status, stock } }: { product: Product }): ReactElement | null {
  const { getText, formatNumber } = useLocale();
  if (status === 'draft') return <StatusBadge tone="neutral" label={getText('products.status.draft')} />;
  if (stock === null) return null;
  return (
    <Text variant="caption" weight="semibold" color={stock > 0 ? 'primary' : 'warningText'}>
      {getText(stock > 0 ? 'ordering.inStock' : 'ordering.outOfStock', { stock: formatNumber(stock) })}
    </Text>
  );
}

export function ProductListRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useLocale();
  const brandName = useAppSelector((state) => selectBrandsById(state).get(product.brandId)?.name);

  return (
    <ListRow
      title={product.name}
      subtitle={[brandName, product.sku].filter(Boolean).join(' · ')}
      leading={<ProductThumbnail productId={product.id} size={52} />}
      onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
    >
      <Row style={styles.figures}>
        <Text weight="bold" isNumeric>
          {formatMoney(parseDecimal(product.price))}
        </Text>
        <Availability product={product} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap', rowGap: 2 } });
