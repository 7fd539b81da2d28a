import { useLocale } from '../../../locales/LocaleProvider';
import type { Product } from '../../../services/api/schema';
import { useServices } from '../../../services/ServicesContext';
import { selectProductLookup } from '../../../store/catalog/selectors';
import { useAppStore } from '../../../store/hooks';
import { useLineEditor } from '../shared/useLineEditor';

export type ScanResult =
  { isAdded: true; product: Product } | { isAdded: false; title: string; message: string };

/** Returns a function that adds one unit of the product with a scanned code. */
export function useScanIntoDraft(draftId: string): (code: string) => ScanResult {
  const store = useAppStore();
  const { getText } = useLocale();
  const { haptics } = useServices();
  const { addQty } = useLineEditor(draftId);

  function addScannedProduct(code: string): ScanResult {
    const product = selectProductLookup(store.getState())(code);
    if (!product) return { isAdded: false, title: getText('scanner.unknownCode'), message: code };
    if (product.status !== 'publish')
      return { isAdded: false, title: getText('ordering.deactivated'), message: product.name };
    if (!addQty(product, 1))
      return { isAdded: false, title: getText('ordering.notAdded'), message: product.name };
    return { isAdded: true, product };
  }

  return (code) => {
    const result = addScannedProduct(code);
    haptics.playFeedback(result.isAdded ? 'success' : 'error');
    return result;
  };
}
