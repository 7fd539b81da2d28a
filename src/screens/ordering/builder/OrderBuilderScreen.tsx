import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { NotificationBell } from '../../../components/NotificationBell';
import { hideToast } from '../../../components/overlays/toast';
import { isDraftEmpty } from '../../../domain/draft';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { selectDraft } from '../../../store/drafts/selectors';
import { deleteDraft } from '../../../store/drafts/slice';
import { useAppStore } from '../../../store/hooks';
import { describeCustomerTerms } from '../shared/describeCustomerTerms';
import { DraftGate } from '../shared/DraftGate';
import { PricedDraftConsumer } from '../shared/PricedDraftConsumer';
import { SaveIndicator } from '../shared/SaveIndicator';
import { OrderPanel } from './OrderPanel';
import { ProductBrowser } from './ProductBrowser';
import { TotalsBar } from './TotalsBar';

export function OrderBuilderScreen({ route, navigation }: StackScreenProps<'OrderBuilder'>): ReactElement {
  const { draftId } = route.params;
  const locale = useLocale();
  const store = useAppStore();
  const isTablet = useIsTablet();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = selectDraft(store.getState(), draftId);
        if (!draft || !isDraftEmpty(draft)) return;
        store.dispatch(deleteDraft(draftId));
        // An Undo that is still on screen would have no draft to restore its line to.
        hideToast();
      }),
    [draftId, navigation, store],
  );

  const Summary = isTablet ? OrderPanel : TotalsBar;
  const summary = (
    <PricedDraftConsumer draftId={draftId}>
      {(pricedDraft) => <Summary pricedDraft={pricedDraft} />}
    </PricedDraftConsumer>
  );

  return (
    <DraftGate draftId={draftId}>
      {(customer) => (
        <View style={styles.panes}>
          <Screen
            title={customer.company}
            subtitle={describeCustomerTerms(customer, locale)}
            actions={isTablet ? <NotificationBell /> : <SaveIndicator />}
            footer={!isTablet && summary}
          >
            <ProductBrowser draftId={draftId} customer={customer} />
          </Screen>
          {isTablet && summary}
        </View>
      )}
    </DraftGate>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
