import { showToast } from '../../../components/overlays/toast';
import { createDraftLine, isSameProduct } from '../../../domain/draft';
import { MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from '../../../domain/limits';
import { useLocale } from '../../../locales/LocaleProvider';
import type { MessageKey } from '../../../locales/messages';
import type { Product } from '../../../services/api/schema';
import { selectDraft, selectDraftPricingRules, selectLine } from '../../../store/drafts/selectors';
import { insertLine, removeLine, setLineQty } from '../../../store/drafts/slice';
import { useAppStore } from '../../../store/hooks';

interface LineEditor {
  /** A `qty` of 0 removes the line. Returns false, after saying why, if the change is refused. */
  setQty: (product: Product, qty: number) => boolean;
  addQty: (product: Product, addedQty: number) => boolean;
  removeWithUndo: (productId: number) => void;
}

export function useLineEditor(draftId: string): LineEditor {
  const store = useAppStore();
  const { getText } = useLocale();

  function refuseChange(messageKey: MessageKey): false {
    showToast({ title: getText(messageKey), isError: true });
    return false;
  }

  function removeWithUndo(productId: number): void {
    const lines = selectDraft(store.getState(), draftId)?.lines ?? [];
    const index = lines.findIndex((candidate) => candidate.productId === productId);
    const line = lines[index];
    if (!line) return;
    store.dispatch(removeLine({ draftId, productId }));
    showToast({
      title: getText('ordering.lineRemoved'),
      message: line.name,
      icon: 'trash-can-outline',
      action: {
        label: getText('common.undo'),
        onPress: () => store.dispatch(insertLine({ draftId, line, index })),
      },
    });
  }

  function setQty(product: Product, qty: number): boolean {
    const state = store.getState();
    const draft = selectDraft(state, draftId);
    const rules = selectDraftPricingRules(state, draftId);
    if (!draft || !rules) return false;

    const line = draft.lines.find(({ productId }) => productId === product.id);
    if (qty > MAX_LINE_QTY) return refuseChange('ordering.invalidQuantity');
    if (line && !isSameProduct(line, product)) return refuseChange('ordering.removeFlaggedFirst');
    if (!line && draft.lines.length >= MAX_ORDER_LINE_COUNT)
      return refuseChange('ordering.blocker.tooManyLines');

    if (qty <= 0) removeWithUndo(product.id);
    else if (line) store.dispatch(setLineQty({ draftId, productId: product.id, qty }));
    else store.dispatch(insertLine({ draftId, line: createDraftLine(product, qty, rules) }));
    return true;
  }

  function addQty(product: Product, addedQty: number): boolean {
    return setQty(product, (selectLine(store.getState(), draftId, product)?.qty ?? 0) + addedQty);
  }

  return { setQty, addQty, removeWithUndo };
}
