import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/layout/Card';
import { CatalogGate } from '../../../components/layout/CatalogGate';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StateMessage } from '../../../components/layout/StateMessage';
import { ListRow } from '../../../components/lists/ListRow';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Customer } from '../../../services/api/schema';
import { useSession } from '../../../session/SessionProvider';
import { selectIsCatalogReady } from '../../../store/catalog/selectors';
import { selectDraft, selectDraftCustomer, selectPlacedOrder } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { openDraft } from '../../drafts/openDraft';

function UnpricedDraft({ draftId }: { draftId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  if (!draft) return null;

  return (
    <Screen title={draft.customerName}>
      <CatalogGate>
        <ScrollContent>
          <StateMessage
            icon="account-question-outline"
            title={getText('drafts.customerMissing')}
            message={getText('drafts.customerMissingHint')}
          >
            <Button
              label={getText('ordering.chooseCustomer')}
              onPress={() => navigation.navigate('CustomerPicker', { draftId })}
            />
          </StateMessage>
          <RowGroup>
            {draft.lines.map(({ productId, name, sku, qty }) => (
              <ListRow key={productId} title={`${qty} × ${name}`} subtitle={sku} />
            ))}
          </RowGroup>
        </ScrollContent>
      </CatalogGate>
    </Screen>
  );
}

interface DraftGateProps {
  draftId: string;
  children: (customer: Customer) => ReactNode;
}

/** Renders a screen of a draft while the draft can be priced, and leaves it once the draft has an order. */
export function DraftGate({ draftId, children }: DraftGateProps): ReactNode {
  const session = useSession();
  const isFocused = useIsFocused();
  const isCatalogReady = useAppSelector(selectIsCatalogReady);
  const customer = useAppSelector((state) => selectDraftCustomer(state, draftId));
  const isPlaced = useAppSelector((state) => selectPlacedOrder(state, draftId) !== undefined);

  useEffect(() => {
    if (isPlaced && isFocused) openDraft(session, draftId);
  }, [draftId, isFocused, isPlaced, session]);

  return isCatalogReady && customer ? children(customer) : <UnpricedDraft draftId={draftId} />;
}
