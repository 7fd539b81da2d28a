import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Avatar } from '../../components/Avatar';
import { MenuBackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CatalogList } from '../../components/lists/CatalogList';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { ListRow } from '../../components/lists/ListRow';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { SearchField } from '../../components/SearchField';
import { parseDecimal } from '../../domain/money';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import type { Brand } from '../../services/api/schema';
import { selectBrands, selectProducts } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { countOccurrences } from '../../utils/countOccurrences';

const getBrandName = ({ name }: Brand): string => name;

export function BrandsScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText, formatMoney } = useLocale();
  const isAdmin = useIsAdmin();
  const brands = useAppSelector(selectBrands);
  const products = useAppSelector(selectProducts);
  const [query, setQuery] = useState('');
  const productCounts = useMemo(() => countOccurrences(products.map(({ brandId }) => brandId)), [products]);
  const matches = useSearchResults(brands, getBrandName, query);

  function renderBrand({ item: brand, index }: { item: Brand; index: number }): ReactElement {
    const minimumCents = parseDecimal(brand.minOrder);
    const minimum =
      minimumCents > 0
        ? getText('brands.minimumOf', { amount: formatMoney(minimumCents) })
        : getText('brands.noGeneralMinimum');
    return (
      <GroupedRow index={index} rowCount={matches.length}>
        <ListRow
          title={brand.name}
          subtitle={`${getText('ordering.productCount', { count: productCounts.get(brand.id) ?? 0 })} · ${minimum}`}
          leading={<Avatar name={brand.name} shape="square" size={48} />}
          onPress={() => navigation.navigate('BrandEditor', { brandId: brand.id })}
        />
      </GroupedRow>
    );
  }

  return (
    <Screen
      title={getText('navigation.brands')}
      leading={<MenuBackButton />}
      actions={
        isAdmin && (
          <AddButton
            accessibilityLabel={getText('brands.add')}
            onPress={() => navigation.navigate('BrandEditor')}
          />
        )
      }
    >
      <ReadOnlyNotice />
      {brands.length > 0 && (
        <SearchField placeholder={getText('brands.search')} value={query} onChange={setQuery} />
      )}
      <CatalogList
        data={matches}
        filterKey={query}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderBrand}
        ListEmptyComponent={
          brands.length > 0 ? (
            <NoMatchesMessage />
          ) : (
            <StateMessage
              icon="bookmark-multiple-outline"
              title={getText('ordering.noBrands')}
              message={getText('brands.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
