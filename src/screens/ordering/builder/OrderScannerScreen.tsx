import { type ReactElement, useState } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { BarcodeScanner } from '../../../components/scanner/BarcodeScanner';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { selectProduct } from '../../../store/catalog/selectors';
import { selectPricedDraft } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { SaveFailedNotice } from '../../drafts/SaveFailedNotice';
import { BrandMinimumBar } from '../shared/BrandMinimumBar';
import { ProductRow } from './ProductRow';
import { type ScanResult, useScanIntoDraft } from './useScanIntoDraft';

function ScannedProduct({ draftId, productId }: { draftId: string; productId: number }): ReactElement | null {
  const { getText } = useLocale();
  const product = useAppSelector((state) => selectProduct(state, productId));
  const brand = useAppSelector((state) =>
    selectPricedDraft(state, draftId)?.totals.brands.find(({ brandId }) => brandId === product?.brandId),
  );
  if (!product) return null;

  return (
    <Column>
      <Row aria-live="polite">
        <StatusBadge tone="success" icon="check" label={getText('ordering.unitAdded')} />
      </Row>
      <ProductRow draftId={draftId} product={product} showsBrand={false} />
      <Divider />
      {brand && <BrandMinimumBar {...brand} />}
    </Column>
  );
}

export function OrderScannerScreen({ route, navigation }: StackScreenProps<'OrderScanner'>): ReactElement {
  const { draftId } = route.params;
  const { getText } = useLocale();
  const scanIntoDraft = useScanIntoDraft(draftId);
  const [result, setResult] = useState<ScanResult | null>(null);

  return (
    <BarcodeScanner onScan={(code) => setResult(scanIntoDraft(code))} onClose={navigation.goBack}>
      <SaveFailedNotice />
      {result === null && (
        <Text color="secondaryText" align="center">
          {getText('ordering.scanHint')}
        </Text>
      )}
      {result?.isAdded === true && <ScannedProduct draftId={draftId} productId={result.product.id} />}
      {result?.isAdded === false && (
        <Notice tone="danger" icon="barcode-off" title={result.title} message={result.message} />
      )}
      <Button label={getText('common.done')} onPress={navigation.goBack} />
    </BarcodeScanner>
  );
}
