import { type ReactElement, useState } from 'react';
import { Notice } from '../../components/Notice';
import { BarcodeScanner } from '../../components/scanner/BarcodeScanner';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import { normalizeBarcode, parseEanInput } from '../../domain/barcodes';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectProductLookup } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

/** Returns the stored form of the EAN in a scanned code, which may be a GS1-128. */
function extractEan(code: string): string | undefined {
  return parseEanInput(code).value ?? parseEanInput(normalizeBarcode(code)?.replace(/^0/, '') ?? '').value;
}

export function ProductScannerScreen({
  route,
  navigation,
}: StackScreenProps<'ProductScanner'>): ReactElement {
  const { getText } = useLocale();
  const { haptics } = useServices();
  const lookUpProduct = useAppSelector(selectProductLookup);
  const [refusedCode, setRefusedCode] = useState<string | null>(null);
  const isFillingEan = route.params.purpose === 'fillEan';

  function handleScan(code: string): void {
    // The camera can report another code before the screen has closed.
    if (!navigation.isFocused()) return;
    const ean = isFillingEan ? extractEan(code) : undefined;
    const product = isFillingEan ? undefined : lookUpProduct(code);
    haptics.playFeedback(ean || product ? 'success' : 'error');
    if (ean) navigation.popTo('ProductEditor', { ean }, { merge: true });
    else if (product) navigation.replace('ProductEditor', { productId: product.id });
    else setRefusedCode(code);
  }

  return (
    <BarcodeScanner onScan={handleScan} onClose={navigation.goBack}>
      {refusedCode === null ? (
        <Text color="secondaryText" align="center">
          {getText('scanner.hint')}
        </Text>
      ) : (
        <Notice
          tone="danger"
          icon="barcode-off"
          title={getText(isFillingEan ? 'products.notAnEan' : 'scanner.unknownCode')}
          message={refusedCode}
        />
      )}
      {refusedCode !== null && !isFillingEan && (
        <WriteButton
          icon="plus"
          label={getText('products.createScanned')}
          onPress={() => navigation.replace('ProductEditor', { ean: extractEan(refusedCode) })}
        />
      )}
    </BarcodeScanner>
  );
}
