import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Fill, Row } from '../../../components/layout/Stack';
import { StateMessage } from '../../../components/layout/StateMessage';
import { VirtualList } from '../../../components/lists/VirtualList';
import { Text } from '../../../components/Text';
import type { ProductListItem, ProductSection } from '../../../domain/productSections';
import { useLocale } from '../../../locales/LocaleProvider';
import { refreshSession } from '../../../session/refreshSession';
import { useSession } from '../../../session/SessionProvider';
import { PAGE_PADDING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { ProductRow } from './ProductRow';

interface ProductListProps {
  draftId: string;
  items: readonly ProductListItem[];
  filterKey: string;
  showsBrand: boolean;
}

function isSection(item: ProductListItem): item is ProductSection {
  return 'products' in item;
}

function SectionHeading({ section }: { section: ProductSection }): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  return (
    <Row style={styles.heading}>
      <Fill>
        <Text role="heading" variant="label" numberOfLines={1}>
          {section.category?.name ?? getText('ordering.uncategorized')}
        </Text>
      </Fill>
      <Text variant="caption" color="secondaryText">
        {getText('ordering.productCount', { count: section.products.length })}
      </Text>
    </Row>
  );
}

export const ProductList = memo(function ProductList({
  draftId,
  items,
  filterKey,
  showsBrand,
}: ProductListProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const session = useSession();

  function renderItem({ item }: { item: ProductListItem }): ReactElement {
    if (isSection(item)) return <SectionHeading section={item} />;
    return (
      <View style={styles.row}>
        <ProductRow draftId={draftId} product={item} showsBrand={showsBrand} />
      </View>
    );
  }

  return (
    <Fill style={styles.list}>
      <VirtualList
        data={items}
        filterKey={filterKey}
        renderItem={renderItem}
        onRefresh={() => refreshSession(session)}
        contentContainerStyle={undefined}
        keyExtractor={(item) => (isSection(item) ? `category:${item.category?.id}` : `product:${item.id}`)}
        getItemType={(item) => (isSection(item) ? 'section' : 'product')}
        ListEmptyComponent={
          <StateMessage
            icon="package-variant"
            title={getText('ordering.noProducts')}
            message={getText('ordering.noProductsHint')}
          />
        }
      />
    </Fill>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: { backgroundColor: colors.surface },
  heading: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6, backgroundColor: colors.input },
  row: {
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.input,
  },
}));
