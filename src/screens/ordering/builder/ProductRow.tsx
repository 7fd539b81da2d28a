import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/layout/Stack';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { calculateUnitPrice } from '../../../domain/pricing';
import { exceedsStock } from '../../../domain/stock';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Product } from '../../../services/api/schema';
import { selectBrandsById } from '../../../store/catalog/selectors';
import { selectDraftPricingRules, selectLine } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { QuantityStepper } from '../shared/QuantityStepper';
import { useLineEditor } from '../shared/useLineEditor';
import { CaseButton } from './CaseButton';
import { ProductHeading, ProductPrice } from './ProductInfo';

interface ProductRowProps {
  draftId: string;
  product: Product;
  showsBrand: boolean;
}

/** It selects the quantity itself, so a change renders nothing else in the list. */
function QuantityControl({ draftId, product }: Omit<ProductRowProps, 'showsBrand'>): ReactElement {
  const { getText } = useLocale();
  const { addQty } = useLineEditor(draftId);
  const qty = useAppSelector((state) => selectLine(state, draftId, product)?.qty ?? 0);

  // The key drops typed text when the list reuses this row for another product.
  if (qty > 0) return <QuantityStepper key={product.id} draftId={draftId} product={product} qty={qty} />;
  return (
    <Button
      isCompact
      icon="plus"
      label={getText('common.add')}
      accessibilityLabel={getText('ordering.addProduct', { name: product.name })}
      onPress={() => addQty(product, 1)}
    />
  );
}

export const ProductRow = memo(function ProductRow({
  draftId,
  product,
  showsBrand,
}: ProductRowProps): ReactElement {
  const hasShortage = useAppSelector((state) =>
    exceedsStock(product, selectLine(state, draftId, product)?.qty ?? 0),
  );
  const rules = useAppSelector((state) => selectDraftPricingRules(state, draftId));
  const brandName = useAppSelector((state) =>
    showsBrand ? selectBrandsById(state).get(product.brandId)?.name : undefined,
  );

  return (
    <Row gap={10}>
      <ProductThumbnail productId={product.id} size={52} />
      <Fill gap={2}>
        <Row>
          <Fill>
            <ProductHeading product={product} hasShortage={hasShortage} brandName={brandName} />
          </Fill>
          <CaseButton draftId={draftId} product={product} />
        </Row>
        <Row gap={4}>
          <Fill>{rules && <ProductPrice price={calculateUnitPrice(product, rules)} />}</Fill>
          <QuantityControl draftId={draftId} product={product} />
        </Row>
      </Fill>
    </Row>
  );
});
