import { useNavigation } from '@react-navigation/native';
import { copyLine, createDraft, type DraftOrder, type LineQuantity } from '../../../domain/draft';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { replaceOrderFlow } from '../../../navigation/actions';
import type { Customer } from '../../../services/api/schema';
import { useServices } from '../../../services/ServicesContext';
import { selectPricingRules, selectProduct } from '../../../store/catalog/selectors';
import { addDraft } from '../../../store/drafts/slice';
import { useAppStore } from '../../../store/hooks';

interface DraftContents extends Partial<Pick<DraftOrder, 'brandId' | 'zone' | 'note' | 'cartLastActivity'>> {
  /** Copied at today's prices. */
  lines?: readonly LineQuantity[];
}

/**
 * Returns a function that creates a draft and opens it: for review if it starts with lines.
 * That function returns false if it created none.
 */
export function useStartDraft(): (customer: Customer, contents: DraftContents) => boolean {
  const navigation = useNavigation();
  const store = useAppStore();
  const { crypto } = useServices();
  const isTablet = useIsTablet();

  return (customer, { lines: sourceLines = [], ...fields }) => {
    const state = store.getState();
    const rules = selectPricingRules(state, customer.id);
    // The second tap of a double tap arrives after the screen has lost the focus.
    if (!rules || !navigation.isFocused()) return false;

    const draftId = crypto.generateUuid();
    const lines = sourceLines.map((line) => copyLine(line, selectProduct(state, line.productId), rules));
    store.dispatch(
      addDraft({ ...createDraft(draftId, customer, new Date().toISOString()), ...fields, lines }),
    );

    const builderRoute = { name: 'OrderBuilder', params: { draftId } } as const;
    const reviewRoute = { name: 'OrderReview', params: { draftId } } as const;
    replaceOrderFlow(lines.length > 0 && !isTablet ? [builderRoute, reviewRoute] : [builderRoute]);
    return true;
  };
}
