import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import type { PricedDraft } from '../../../domain/draftPricing';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useLocale } from '../../../locales/LocaleProvider';
import { TotalsCard } from '../../orders/TotalsCard';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { DraftNotices } from '../shared/DraftNotices';
import { useDisabledReason } from '../shared/useDisabledReason';
import { useSubmitDraft } from '../shared/useSubmitDraft';

/** In a short window or above the keyboard, the total moves into the button to leave room for the lines. */
export function ReviewFooter({ pricedDraft }: { pricedDraft: PricedDraft }): ReactElement {
  const { getText, formatMoney } = useLocale();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsShortWindow() || isKeyboardVisible;
  const disabledReason = useDisabledReason(pricedDraft);
  const { isSubmitting, submitOrder } = useSubmitDraft(pricedDraft);
  const label = getText(isCompact ? 'submit.submitFor' : 'submit.submitOrder', {
    total: formatMoney(pricedDraft.totals.totalCents),
  });

  return (
    <>
      {!isKeyboardVisible && <DraftNotices pricedDraft={pricedDraft} />}
      {!isCompact && <TotalsCard totals={pricedDraft.totals} />}
      {disabledReason !== null && <Hint color="warningText" text={disabledReason} />}
      <DoubleTapGuard>
        <Button
          icon="check"
          label={label}
          isDisabled={disabledReason !== null}
          isLoading={isSubmitting}
          onPress={() => submitOrder({ isReviewed: true })}
        />
      </DoubleTapGuard>
    </>
  );
}
