import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/layout/Stack';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { calculateUnitPrice } from '../../../domain/pricing';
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

/** Each row selects its own quantity, so a change renders no other row. */
export const ProductRow = memo(function ProductRow({
  draftId,
  product,
  showsBrand,
}: ProductRowProps): ReactElement {
  const { getText } = useLocale();
  const { addQty } = useLineEditor(draftId);
  const qty = useAppSelector((state) => selectLine(state, draftId, product)?.qty ?? 0);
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
            <ProductHeading product={product} qty={qty} brandName={brandName} />
          </Fill>
          <CaseButton draftId={draftId} product={product} />
        </Row>
        <Row gap={4}>
          <Fill>{rules && <ProductPrice price={calculateUnitPrice(product, rules)} />}</Fill>
          {qty > 0 ? (
            // The key drops typed text when the list reuses this row for another product.
            <QuantityStepper key={product.id} draftId={draftId} product={product} qty={qty} />
          ) : (
            <Button
              isCompact
              icon="plus"
              label={getText('common.add')}
              accessibilityLabel={getText('ordering.addProduct', { name: product.name })}
              onPress={() => addQty(product, 1)}
            />
          )}
        </Row>
      </Fill>
    </Row>
  );
});
