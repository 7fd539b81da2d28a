import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { DraftGate } from '../shared/DraftGate';
import { PricedDraftConsumer } from '../shared/PricedDraftConsumer';
import { SaveIndicator } from '../shared/SaveIndicator';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';

export function OrderReviewScreen({ route }: StackScreenProps<'OrderReview'>): ReactElement {
  const { draftId } = route.params;
  const { getText } = useLocale();

  return (
    <DraftGate draftId={draftId}>
      {({ company, paymentMethod }) => (
        <Screen
          isForm
          title={getText('ordering.reviewOrder')}
          subtitle={`${company} · ${getText(`enums.paymentMethod.${paymentMethod}`)}`}
          actions={<SaveIndicator />}
          footer={
            <PricedDraftConsumer draftId={draftId}>
              {(pricedDraft) => <ReviewFooter pricedDraft={pricedDraft} />}
            </PricedDraftConsumer>
          }
        >
          <ReviewList draftId={draftId} />
        </Screen>
      )}
    </DraftGate>
  );
}
