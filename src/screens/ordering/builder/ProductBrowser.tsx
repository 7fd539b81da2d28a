import { type ReactElement, useMemo, useState } from 'react';
import { BrandFilter } from '../../../components/BrandFilter';
import { Chip } from '../../../components/Chip';
import { FilterChips } from '../../../components/FilterChips';
import {
  filterProducts,
  groupByCategory,
  listUsedCategories,
  type ProductListItem,
} from '../../../domain/productSections';
import { searchRecords } from '../../../domain/search';
import { useLocalSearch } from '../../../hooks/useDebouncedSearch';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Customer } from '../../../services/api/schema';
import {
  selectBrandsById,
  selectCategoryTree,
  selectPublishedProducts,
} from '../../../store/catalog/selectors';
import { selectDraft } from '../../../store/drafts/selectors';
import { updateDraft } from '../../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ProductList } from './ProductList';
import { ProductSearchBar } from './ProductSearchBar';

/** The search field, the filters and the products. A search ignores the filters and reaches every brand. */
export function ProductBrowser({ draftId, customer }: { draftId: string; customer: Customer }): ReactElement {
  const { getText } = useLocale();
  const dispatch = useAppDispatch();
  const allProducts = useAppSelector(selectPublishedProducts);
  const categoryTree = useAppSelector(selectCategoryTree);
  const brandId = useAppSelector((state) => {
    const storedBrandId = selectDraft(state, draftId)?.brandId;
    return storedBrandId && selectBrandsById(state).has(storedBrandId) ? storedBrandId : null;
  });
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<number | null>(null);
  const [isBoughtBeforeOnly, setIsBoughtBeforeOnly] = useState(false);
  const query = useLocalSearch(searchText);

  const productIds = isBoughtBeforeOnly ? customer.recentProductIds : null;
  const products = useMemo(
    () => filterProducts(allProducts, { brandId, productIds }),
    [allProducts, brandId, productIds],
  );

  const categories = useMemo(() => listUsedCategories(products, categoryTree), [categoryTree, products]);

  const items = useMemo<readonly ProductListItem[]>(() => {
    if (query !== '') return searchRecords(allProducts, query);
    if (categoryId !== null) return products.filter((product) => product.categoryIds.includes(categoryId));
    return groupByCategory(products, categoryTree);
  }, [allProducts, categoryId, categoryTree, products, query]);

  function changeBrand(nextBrandId: number | null): void {
    setCategoryId(null);
    dispatch(updateDraft({ draftId, fields: { brandId: nextBrandId } }));
  }

  function toggleBoughtBefore(): void {
    setCategoryId(null);
    setIsBoughtBeforeOnly(!isBoughtBeforeOnly);
  }

  const categoryOptions = [
    { value: null, label: getText('common.all') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <ProductSearchBar draftId={draftId} value={searchText} onChange={setSearchText} />
      {query === '' && (
        <FilterChips options={categoryOptions} value={categoryId} onChange={setCategoryId}>
          <BrandFilter brandId={brandId} onChange={changeBrand} />
          {customer.recentProductIds.length > 0 && (
            <Chip
              role="checkbox"
              label={getText('ordering.boughtBefore')}
              isSelected={isBoughtBeforeOnly}
              onPress={toggleBoughtBefore}
            />
          )}
        </FilterChips>
      )}
      <ProductList
        draftId={draftId}
        items={items}
        filterKey={[query, brandId, categoryId, isBoughtBeforeOnly].join()}
        showsBrand={query !== '' || brandId === null}
      />
    </>
  );
}
