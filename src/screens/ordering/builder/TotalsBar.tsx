import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { Fill, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import type { PricedDraft } from '../../../domain/draftPricing';
import { findSubmitBlocker } from '../../../domain/submitBlocker';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useLocale } from '../../../locales/LocaleProvider';
import { BrandMinimumBar } from '../shared/BrandMinimumBar';
import { DraftNotices } from '../shared/DraftNotices';
import { useDisabledReason } from '../shared/useDisabledReason';
import { useSubmitDraft } from '../shared/useSubmitDraft';

const ReviewButton = memo(function ReviewButton({ draftId }: { draftId: string }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <Button
      isCompact
      variant="outline"
      label={getText('ordering.review')}
      onPress={() => navigation.navigate('OrderReview', { draftId })}
    />
  );
});

/** The builder's footer on a phone. */
export function TotalsBar({ pricedDraft }: { pricedDraft: PricedDraft }): ReactElement {
  const { draft, totals } = pricedDraft;
  const { getText, formatMoney } = useLocale();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  // Above a small phone's keyboard, a bar would take the space of the row that is being edited.
  const hasSpaceForBars = !(isShortWindow && isKeyboardVisible);
  const disabledReason = useDisabledReason(pricedDraft);
  const { isSubmitting, submitOrder } = useSubmitDraft(pricedDraft);
  const isReasonInBars = findSubmitBlocker(pricedDraft)?.type === 'belowMinimum';
  const unmetBrands = totals.brands.filter((brand) => brand.missingCents > 0);
  const metBrands = totals.brands.filter((brand) => brand.missingCents === 0);
  const total = formatMoney(totals.totalCents);

  return (
    <>
      {!isKeyboardVisible && <DraftNotices pricedDraft={pricedDraft} />}
      {hasSpaceForBars && totals.brands.length > 0 && (
        <ScrollView
          persistentScrollbar
          style={[styles.bars, isShortWindow && styles.shortBars, isKeyboardVisible && styles.singleBar]}
          contentContainerStyle={styles.barsContent}
        >
          {[...unmetBrands, ...metBrands].map((brand) => (
            <BrandMinimumBar key={brand.brandId} {...brand} />
          ))}
        </ScrollView>
      )}
      {disabledReason !== null && !isReasonInBars && <Hint color="warningText" text={disabledReason} />}
      <Row>
        <Fill accessible aria-label={getText('orders.totalLabel', { total })}>
          <Text variant="title" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
            {getText(
              totals.proformaDiscountCents > 0 ? 'ordering.totalWithProforma' : 'orders.totalExcludingTax',
            )}
          </Text>
        </Fill>
        <ReviewButton draftId={draft.id} />
        <Button
          isCompact
          label={getText('submit.submit')}
          isDisabled={disabledReason !== null}
          isLoading={isSubmitting}
          onPress={() => submitOrder({ isReviewed: false })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Half of the next bar shows, as a sign that the list scrolls.
  bars: { maxHeight: 100 },
  shortBars: { maxHeight: 62 },
  singleBar: { maxHeight: 40 },
  barsContent: { gap: 6 },
});
