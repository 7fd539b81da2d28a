import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { BrandFilter } from '../../components/BrandFilter';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CatalogList } from '../../components/lists/CatalogList';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { NotificationBell } from '../../components/NotificationBell';
import { SearchField } from '../../components/SearchField';
import { WriteButton } from '../../components/WriteButton';
import { searchRecords } from '../../domain/search';
import { useLocalSearch } from '../../hooks/useDebouncedSearch';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import type { ProductStatus } from '../../services/api/schema';
import { selectBrands, selectProductLookup, selectProducts } from '../../store/catalog/selectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { PRODUCT_STATUSES } from './productForm';
import { ProductListRow } from './ProductListRow';

function NoProductsMessage(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  return (
    <StateMessage
      icon="tag-outline"
      title={getText('products.emptyTitle')}
      message={getText('products.emptyMessage')}
    >
      {isAdmin && (
        <WriteButton
          variant="outline"
          icon="file-table-outline"
          label={getText('products.importSpreadsheet')}
          onPress={() => navigation.navigate('Import', { resource: 'products' })}
        />
      )}
    </StateMessage>
  );
}

export function ProductsScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const products = useAppSelector(selectProducts);
  const store = useAppStore();
  const [searchText, setSearchText] = useState('');
  const [chosenBrandId, setChosenBrandId] = useState<number | null>(null);
  // The chosen brand may have been deleted since.
  const brandId = useAppSelector(selectBrands).find(({ id }) => id === chosenBrandId)?.id ?? null;
  const [status, setStatus] = useState<ProductStatus | null>(null);
  const query = useLocalSearch(searchText);
  const matches = useMemo(
    () =>
      searchRecords(products, query).filter(
        (product) =>
          (brandId === null || product.brandId === brandId) && (status === null || product.status === status),
      ),
    [brandId, products, query, status],
  );
  const statusOptions = [
    { value: null, label: getText('common.all') },
    ...PRODUCT_STATUSES.map((value) => ({ value, label: getText(`products.statusFilter.${value}`) })),
  ];

  // A Bluetooth scanner types a code and presses Enter.
  function handleEnter(text: string): void {
    Keyboard.dismiss();
    const product = selectProductLookup(store.getState())(text);
    if (!product) return;
    setSearchText('');
    navigation.navigate('ProductEditor', { productId: product.id });
  }

  return (
    <Screen
      title={getText('navigation.products')}
      leading={null}
      actions={
        <>
          <AddButton
            accessibilityLabel={getText('products.add')}
            onPress={() => navigation.navigate('ProductEditor')}
          />
          <NotificationBell />
        </>
      }
    >
      <SearchField
        placeholder={getText('ordering.searchProducts')}
        value={searchText}
        onChange={setSearchText}
        onSubmit={handleEnter}
      >
        <Button
          isCompact
          variant="outline"
          icon="barcode-scan"
          label={getText('scanner.scan')}
          onPress={() => navigation.navigate('ProductScanner', { purpose: 'findProduct' })}
        />
      </SearchField>
      <FilterChips options={statusOptions} value={status} onChange={setStatus}>
        <BrandFilter brandId={brandId} onChange={setChosenBrandId} />
      </FilterChips>
      <CatalogList
        data={matches}
        filterKey={[query, brandId, status].join()}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={matches.length}>
            <ProductListRow product={item} />
          </GroupedRow>
        )}
        ListEmptyComponent={products.length > 0 ? NoMatchesMessage : NoProductsMessage}
      />
    </Screen>
  );
}
