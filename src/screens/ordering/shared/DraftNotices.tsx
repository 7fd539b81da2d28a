import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { PricedDraft } from '../../../domain/draftPricing';
import { useLocale } from '../../../locales/LocaleProvider';
import { selectIsSubmitting } from '../../../store/drafts/selectors';
import { acceptPrices } from '../../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SaveFailedNotice } from '../../drafts/SaveFailedNotice';
import { PendingCustomerNotice } from './PendingCustomerNotice';
import { buildPriceChangeConfirmation } from './submitConfirmations';

/** Points out a failed save, a pending customer, an unanswered submit and changed prices. */
export function DraftNotices({ pricedDraft }: { pricedDraft: PricedDraft }): ReactElement {
  const { draft, customer, repricedLines } = pricedDraft;
  const locale = useLocale();
  const { getText } = locale;
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isSubmitting = useAppSelector((state) => selectIsSubmitting(state, draft.id));

  async function showPriceChanges(): Promise<void> {
    const confirmation = {
      ...buildPriceChangeConfirmation(pricedDraft, locale),
      confirmLabel: getText('submit.acceptPrices'),
    };
    if (await requestConfirmation(confirmation)) dispatch(acceptPrices({ draftId: draft.id, repricedLines }));
  }

  return (
    <>
      <SaveFailedNotice />
      <PendingCustomerNotice customer={customer} />
      {draft.isPossiblySubmitted && !isSubmitting && (
        <Notice
          tone="info"
          icon="cloud-question-outline"
          title={getText('drafts.possiblySubmitted')}
          message={getText('drafts.possiblySubmittedHint')}
        />
      )}
      {repricedLines.length > 0 && (
        <Notice
          tone="warning"
          icon="tag-outline"
          title={getText('submit.priceChangeCount', { count: repricedLines.length })}
          action={<Button variant="text" label={getText('submit.seeChanges')} onPress={showPriceChanges} />}
        />
      )}
    </>
  );
}
