import { useState } from 'react';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { hideToast, showToast } from '../../../components/overlays/toast';
import { useErrorToast } from '../../../components/overlays/useErrorToast';
import type { PricedDraft } from '../../../domain/draftPricing';
import { findSubmitBlocker } from '../../../domain/submitBlocker';
import { useLocale } from '../../../locales/LocaleProvider';
import { type ApiError, convertToApiError } from '../../../services/api/errors';
import { refreshSession } from '../../../session/refreshSession';
import { useSession } from '../../../session/SessionProvider';
import { selectIsSubmitting, selectPricedDraft } from '../../../store/drafts/selectors';
import { acceptPrices, updateDraft } from '../../../store/drafts/slice';
import { submitDraft } from '../../../store/drafts/submission';
import { useAppSelector } from '../../../store/hooks';
import {
  buildBackorderConfirmation,
  buildCartOrderedConfirmation,
  buildPriceChangeConfirmation,
  buildSubmitConfirmation,
} from './submitConfirmations';

interface DraftSubmitter {
  isSubmitting: boolean;
  /** `isReviewed` says that the lines are on screen. Otherwise staff confirm a summary first. */
  submitOrder: (options: { isReviewed: boolean }) => Promise<void>;
}

/** Submits the draft as it is shown, and asks staff about each refusal that they can resolve. */
export function useSubmitDraft(shownDraft: PricedDraft): DraftSubmitter {
  const draftId = shownDraft.draft.id;
  const locale = useLocale();
  const session = useSession();
  const { store } = session;
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRequestPending = useAppSelector((state) => selectIsSubmitting(state, draftId));

  async function sendDraft(pricedDraft: PricedDraft, allowBackorder = false): Promise<void> {
    try {
      await submitDraft(session, pricedDraft, allowBackorder);
    } catch (error) {
      await resolveRefusal(pricedDraft, convertToApiError(error));
    }
  }

  async function sendAtNewPrices(pricedDraft: PricedDraft, refusedTotalCents?: number): Promise<void> {
    if (!(await requestConfirmation(buildPriceChangeConfirmation(pricedDraft, locale, refusedTotalCents))))
      return;
    store.dispatch(acceptPrices({ draftId, repricedLines: pricedDraft.repricedLines }));
    await sendDraft(pricedDraft);
  }

  async function resolvePriceChange(refusedTotalCents: number): Promise<void> {
    await session.syncCatalog();
    const currentDraft = selectPricedDraft(store.getState(), draftId);
    if (currentDraft && findSubmitBlocker(currentDraft) === null)
      await sendAtNewPrices(currentDraft, refusedTotalCents);
    else showToast({ title: locale.getText('submit.pricesChangedTitle'), isError: true });
  }

  async function resolveRefusal(pricedDraft: PricedDraft, error: ApiError): Promise<void> {
    const { code, problem } = error;
    if (code === 'price_changed') {
      await resolvePriceChange(pricedDraft.totals.totalCents);
    } else if (code === 'insufficient_stock' && problem?.lines) {
      void refreshSession(session);
      if (await requestConfirmation(buildBackorderConfirmation(problem.lines, locale)))
        await sendDraft(pricedDraft, true);
    } else if (code === 'cart_already_ordered' && problem?.orderId) {
      if (!(await requestConfirmation(buildCartOrderedConfirmation(problem.orderId, locale)))) return;
      store.dispatch(updateDraft({ draftId, fields: { cartLastActivity: null } }));
      await sendDraft({ ...pricedDraft, draft: { ...pricedDraft.draft, cartLastActivity: null } });
    } else {
      // The refresh flags what the store refused, or finds the order whose reply was lost.
      void refreshSession(session);
      throw error;
    }
  }

  async function confirmAndSend(isReviewed: boolean): Promise<void> {
    if (shownDraft.repricedLines.length > 0) await sendAtNewPrices(shownDraft);
    else if (isReviewed || (await requestConfirmation(buildSubmitConfirmation(shownDraft, locale))))
      await sendDraft(shownDraft);
  }

  return {
    isSubmitting: isRunning || isRequestPending,
    async submitOrder({ isReviewed }) {
      hideToast();
      setIsRunning(true);
      await confirmAndSend(isReviewed).catch(showError);
      setIsRunning(false);
    },
  };
}
