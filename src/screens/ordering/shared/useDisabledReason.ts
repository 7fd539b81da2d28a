import type { PricedDraft } from '../../../domain/draftPricing';
import { findSubmitBlocker } from '../../../domain/submitBlocker';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../locales/LocaleProvider';
import { describeBlocker } from './describeBlocker';

/** Returns why Submit is disabled, or null if it is enabled. */
export function useDisabledReason(pricedDraft: PricedDraft): string | null {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const blocker = findSubmitBlocker(pricedDraft);
  if (blocker) return describeBlocker(blocker, locale);
  return isOnline ? null : locale.getText('submit.offline');
}
