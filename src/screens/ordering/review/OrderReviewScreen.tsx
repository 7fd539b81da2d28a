import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { selectPricedDraft } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { DraftGate } from '../shared/DraftGate';
import { SaveIndicator } from '../shared/SaveIndicator';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';

export function OrderReviewScreen({ route }: StackScreenProps<'OrderReview'>): ReactElement {
  const { draftId } = route.params;
  const { getText } = useLocale();
  const pricedDraft = useAppSelector((state) => selectPricedDraft(state, draftId));

  return (
    <DraftGate draftId={draftId}>
      {({ company, paymentMethod }) =>
        pricedDraft && (
          <Screen
            isForm
            title={getText('ordering.reviewOrder')}
            subtitle={`${company} · ${getText(`enums.paymentMethod.${paymentMethod}`)}`}
            actions={<SaveIndicator />}
            footer={<ReviewFooter pricedDraft={pricedDraft} />}
          >
            <ReviewList pricedDraft={pricedDraft} />
          </Screen>
        )
      }
    </DraftGate>
  );
}
