import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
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

export function ProductListRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { getText, formatMoney, formatNumber } = useLocale();
  const brandName = useAppSelector((state) => selectBrandsById(state).get(product.brandId)?.name);
  const { stock } = product;

  return (
    <ListRow
      title={product.name}
      subtitle={[brandName, product.sku].filter(Boolean).join(' · ')}
      leading={<ProductThumbnail productId={product.id} size={52} />}
      trailing={
        <Text variant="item" weight="bold" isNumeric>
          {formatMoney(parseDecimal(product.price))}
        </Text>
      }
      onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
    >
      {product.status === 'draft' && (
        <Row>
          <StatusBadge tone="neutral" label={getText('products.status.draft')} />
        </Row>
      )}
      {product.status === 'publish' && stock !== null && (
        <Text variant="caption" weight="semibold" color={stock > 0 ? 'primary' : 'warningText'}>
          {getText(stock > 0 ? 'ordering.inStock' : 'ordering.outOfStock', { stock: formatNumber(stock) })}
        </Text>
      )}
    </ListRow>
  );
}
