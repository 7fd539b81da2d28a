import type { StatusBadgeProps } from '../../components/StatusBadge';
import type { DraftOrder } from '../../domain/draft';
import { findSubmitBlocker } from '../../domain/submitBlocker';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useFocusedSelector } from '../../navigation/useFocusedSelector';
import { selectIsCatalogReady } from '../../store/catalog/selectors';
import { selectPlacedOrder, selectPricedDraft } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { describeBlocker } from '../ordering/shared/describeBlocker';

interface DraftSummary {
  /** The brands and the number of lines. */
  contents: string;
  /** Empty while the draft cannot be priced. */
  total: string;
  status: Required<StatusBadgeProps>;
}

export function useDraftSummary(draft: DraftOrder): DraftSummary {
  const locale = useLocale();
  const { getText, formatMoney } = locale;
  const isOnline = useIsOnline();
  const isCatalogReady = useAppSelector(selectIsCatalogReady);
  const pricedDraft = useFocusedSelector((state) => selectPricedDraft(state, draft.id));
  const placedOrder = useAppSelector((state) => selectPlacedOrder(state, draft.id));

  function getStatus(): DraftSummary['status'] {
    if (placedOrder)
      return { tone: 'info', icon: 'check', label: getText('drafts.placed', { number: placedOrder.id }) };
    if (draft.isPossiblySubmitted)
      return { tone: 'info', icon: 'cloud-question-outline', label: getText('drafts.possiblySubmitted') };
    if (!isCatalogReady)
      return { tone: 'neutral', icon: 'clock-outline', label: getText('drafts.awaitingPrices') };
    if (!pricedDraft)
      return { tone: 'danger', icon: 'alert-circle-outline', label: getText('drafts.customerMissing') };

    const blocker = findSubmitBlocker(pricedDraft);
    if (!blocker)
      return {
        tone: 'success',
        icon: 'check',
        label: getText(isOnline ? 'drafts.ready' : 'drafts.readyOffline'),
      };
    const isUnfinished = blocker.type === 'belowMinimum' || blocker.type === 'noLines';
    return {
      tone: isUnfinished ? 'warning' : 'danger',
      icon: 'information-outline',
      label: describeBlocker(blocker, locale),
    };
  }

  const totals = isCatalogReady ? pricedDraft?.totals : undefined;
  const brandNames = totals?.brands.map(({ brandName }) => brandName).join(', ');
  return {
    contents: [getText('orders.lineCount', { count: draft.lines.length }), brandNames]
      .filter(Boolean)
      .join(' · '),
    total: totals ? formatMoney(totals.totalCents) : '',
    status: getStatus(),
  };
}
