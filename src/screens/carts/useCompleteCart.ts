import { useState } from 'react';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { useLocale } from '../../locales/LocaleProvider';
import { ApiError } from '../../services/api/errors';
import type { AbandonedCart } from '../../services/api/schema';
import { useSession } from '../../session/SessionProvider';
import { selectCustomer, selectIsCatalogReady, selectProduct } from '../../store/catalog/selectors';
import type { RootState } from '../../store/createAppStore';
import { selectDrafts } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { openDraft } from '../drafts/openDraft';
import { useStartDraft } from '../ordering/start/useStartDraft';

interface CartCompletion {
  hasDraft: boolean;
  isSyncing: boolean;
  /** Copies the cart into a new draft, or resumes the draft that was made from it. */
  completeCart: () => void;
}

function selectCartDraftId(state: RootState, cart: AbandonedCart): string | undefined {
  return selectDrafts(state).find(
    (draft) => draft.customerId === cart.customerId && draft.cartLastActivity === cart.lastActivity,
  )?.id;
}

function selectCanPriceCart(state: RootState, cart: AbandonedCart): boolean {
  return (
    selectIsCatalogReady(state) &&
    selectCustomer(state, cart.customerId) !== undefined &&
    cart.lines.every(({ productId }) => selectProduct(state, productId))
  );
}

export function useCompleteCart(cart: AbandonedCart): CartCompletion {
  const { getText } = useLocale();
  const session = useSession();
  const startDraft = useStartDraft();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const [isSyncing, setIsSyncing] = useState(false);
  const draftId = useAppSelector((state) => selectCartDraftId(state, cart));

  function confirmDespiteOrder(orderId: number): Promise<boolean> {
    return requestConfirmation({
      title: getText('carts.laterOrderTitle'),
      message: getText('carts.laterOrderMessage', { number: orderId, name: cart.customerCompany }),
      confirmLabel: getText('carts.completeAnyway'),
    });
  }

  async function startCartDraft(): Promise<void> {
    if (cart.laterOrderId !== null && !(await confirmDespiteOrder(cart.laterOrderId))) return;
    if (!selectCanPriceCart(session.store.getState(), cart)) {
      setIsSyncing(true);
      await session.syncCatalog().finally(() => setIsSyncing(false));
    }
    const customer = selectCustomer(session.store.getState(), cart.customerId);
    if (!customer) throw new ApiError('not_found', `The store has no customer with id ${cart.customerId}`);
    startDraft(customer, { lines: cart.lines, cartLastActivity: cart.lastActivity });
  }

  function completeCart(): void {
    if (draftId === undefined) startCartDraft().catch(showError);
    else openDraft(session, draftId);
  }

  return { hasDraft: draftId !== undefined, isSyncing, completeCart };
}
