import type { ReactElement } from 'react';
import { RowGroup } from '../../components/layout/Card';
import { formatCategoryPath } from '../../domain/categoryTree';
import type { Customer } from '../../services/api/schema';
import { selectBrands, selectCategoryTree } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { DiscountSection } from './DiscountSection';

export function DiscountsCard({ customer }: { customer: Customer }): ReactElement {
  const brandEntries = useAppSelector(selectBrands).map(({ id, name }) => ({
    targetId: id,
    name,
    percent: customer.brandDiscounts.find(({ brandId }) => brandId === id)?.percent,
  }));
  const categoryEntries = useAppSelector(selectCategoryTree).map((node) => ({
    targetId: node.category.id,
    name: formatCategoryPath(node),
    percent: customer.categoryDiscounts.find(({ categoryId }) => categoryId === node.category.id)?.percent,
  }));

  return (
    <RowGroup>
      <DiscountSection customerId={customer.id} kind="brand" entries={brandEntries} />
      <DiscountSection customerId={customer.id} kind="category" entries={categoryEntries} />
    </RowGroup>
  );
}
