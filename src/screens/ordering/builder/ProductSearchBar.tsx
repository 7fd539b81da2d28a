import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/overlays/toast';
import { SearchField } from '../../../components/SearchField';
import { normalizeBarcode } from '../../../domain/barcodes';
import { useLocale } from '../../../locales/LocaleProvider';
import { selectProductLookup } from '../../../store/catalog/selectors';
import { useAppStore } from '../../../store/hooks';
import { useScanIntoDraft } from './useScanIntoDraft';

interface ProductSearchBarProps {
  draftId: string;
  value: string;
  onChange: (text: string) => void;
}

export function ProductSearchBar({ draftId, value, onChange }: ProductSearchBarProps): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const store = useAppStore();
  const scanIntoDraft = useScanIntoDraft(draftId);

  // A Bluetooth scanner types a code and presses Enter. Other text stays in the field as a search.
  function handleEnter(text: string): void {
    const isCode =
      normalizeBarcode(text) !== null || selectProductLookup(store.getState())(text) !== undefined;
    if (!isCode) {
      Keyboard.dismiss();
      return;
    }
    const result = scanIntoDraft(text);
    showToast(
      result.isAdded
        ? { title: getText('ordering.unitAdded'), message: result.product.name }
        : { title: result.title, message: result.message, isError: true },
    );
    onChange('');
  }

  return (
    <SearchField
      placeholder={getText('ordering.searchProducts')}
      value={value}
      onChange={onChange}
      onSubmit={handleEnter}
    >
      <Button
        isCompact
        icon="barcode-scan"
        label={getText('scanner.scan')}
        onPress={() => navigation.navigate('OrderScanner', { draftId })}
      />
    </SearchField>
  );
}
