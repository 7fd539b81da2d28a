import { useEffect } from 'react';
import { showToast } from '../../components/overlays/toast';
import { useLocale } from '../../locales/LocaleProvider';
import { findTopRoute } from '../../navigation/actions';
import { useSession } from '../../session/SessionProvider';
import { observeState } from '../../store/observeState';
import { openDraft } from './openDraft';

/** Points out an order that is confirmed after staff left its draft, so that they do not take it again. */
export function usePlacedOrderToasts(): void {
  const session = useSession();
  const { getText } = useLocale();

  useEffect(
    () =>
      observeState(
        session.store,
        (state) => state.drafts.placedOrders,
        (placedOrders, previousOrders) => {
          for (const [draftId, order] of Object.entries(placedOrders)) {
            if (draftId in previousOrders || findTopRoute()?.params?.draftId === draftId) continue;
            showToast({
              title: getText('drafts.orderArrived', { number: order.id }),
              message: order.customerCompany,
              action: { label: getText('common.view'), onPress: () => openDraft(session, draftId) },
            });
          }
        },
      ),
    [getText, session],
  );
}
