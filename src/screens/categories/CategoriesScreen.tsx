import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Icon } from '../../components/Icon';
import { MenuBackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CatalogList } from '../../components/lists/CatalogList';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { ListRow } from '../../components/lists/ListRow';
import { SearchField } from '../../components/SearchField';
import { type CategoryNode, formatCategoryPath } from '../../domain/categoryTree';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useLocale } from '../../locales/LocaleProvider';
import type { Category } from '../../services/api/schema';
import { selectCategoryTree, selectProducts } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { countOccurrences } from '../../utils/countOccurrences';
import { CategorySheet } from './CategorySheet';

const INDENT_WIDTH = 20;
const MAX_INDENT_DEPTH = 4;

export function CategoriesScreen(): ReactElement {
  const { getText } = useLocale();
  const tree = useAppSelector(selectCategoryTree);
  const products = useAppSelector(selectProducts);
  const productCounts = useMemo(
    () => countOccurrences(products.flatMap(({ categoryIds }) => categoryIds)),
    [products],
  );
  const childCounts = useMemo(() => countOccurrences(tree.map(({ category }) => category.parentId)), [tree]);
  const [query, setQuery] = useState('');
  const matches = useSearchResults(tree, formatCategoryPath, query);
  const isSearching = query.trim() !== '';
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);

  function describeContents({ id }: Category): string {
    const childCount = childCounts.get(id);
    const productCount = productCounts.get(id);
    const parts = [
      childCount && getText('categories.childCount', { count: childCount }),
      productCount && getText('ordering.productCount', { count: productCount }),
    ];
    return parts.filter(Boolean).join(' · ') || getText('categories.unused');
  }

  function renderNode({ item: node, index }: { item: CategoryNode; index: number }): ReactElement {
    const { category, ancestors } = node;
    const indentDepth = isSearching ? 0 : Math.min(ancestors.length, MAX_INDENT_DEPTH);
    return (
      <GroupedRow index={index} rowCount={matches.length}>
        <ListRow
          title={isSearching ? formatCategoryPath(node) : category.name}
          subtitle={describeContents(category)}
          leading={
            <View style={{ marginLeft: indentDepth * INDENT_WIDTH }}>
              {indentDepth === 0 ? (
                <Icon name="shape-outline" />
              ) : (
                <Icon name="subdirectory-arrow-right" color="outline" />
              )}
            </View>
          }
          onPress={() => setSheet({ category })}
        />
      </GroupedRow>
    );
  }

  return (
    <Screen
      title={getText('navigation.categories')}
      leading={<MenuBackButton />}
      actions={<AddButton accessibilityLabel={getText('categories.add')} onPress={() => setSheet({})} />}
    >
      {tree.length > 0 && (
        <SearchField placeholder={getText('categories.search')} value={query} onChange={setQuery} />
      )}
      <CatalogList
        data={matches}
        filterKey={query}
        keyExtractor={({ category }) => String(category.id)}
        renderItem={renderNode}
        ListEmptyComponent={
          tree.length > 0 ? (
            <NoMatchesMessage />
          ) : (
            <StateMessage
              icon="shape-outline"
              title={getText('categories.emptyTitle')}
              message={getText('categories.emptyMessage')}
            />
          )
        }
      />
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
