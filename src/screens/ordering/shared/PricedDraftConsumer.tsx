import type { ReactNode } from 'react';
import type { PricedDraft } from '../../../domain/draftPricing';
import { useFocusedSelector } from '../../../navigation/useFocusedSelector';
import { selectPricedDraft } from '../../../store/drafts/selectors';

interface PricedDraftConsumerProps {
  draftId: string;
  children: (pricedDraft: PricedDraft) => ReactNode;
}

/** Subscribes one part of a screen to the totals, so that the rest does not render on a quantity change. */
export function PricedDraftConsumer({ draftId, children }: PricedDraftConsumerProps): ReactNode {
  const pricedDraft = useFocusedSelector((state) => selectPricedDraft(state, draftId));
  return pricedDraft && children(pricedDraft);
}
