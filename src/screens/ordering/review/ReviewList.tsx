import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { StateMessage } from '../../../components/layout/StateMessage';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useLocale } from '../../../locales/LocaleProvider';
import { useAppSelector } from '../../../store/hooks';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { TotalsCard } from '../../orders/TotalsCard';
import { BrandMinimumBar } from '../shared/BrandMinimumBar';
import { PricedDraftConsumer } from '../shared/PricedDraftConsumer';
import { DeliveryFields } from './DeliveryFields';
import { parseItemType, selectReviewItems } from './reviewItems';
import { FlaggedLineRow, PricedLineRow } from './ReviewLineRow';

function ReviewRow({ draftId, itemKey }: { draftId: string; itemKey: string }): ReactElement | null {
  const styles = useStyles();
  const item = useAppSelector((state) => selectReviewItems(state, draftId).get(itemKey), shallowEqual);
  if (!item) return null;
  if (!('line' in item))
    return (
      <View style={[styles.brand, item.missingCents > 0 && styles.unmetBrand]}>
        <BrandMinimumBar {...item} />
      </View>
    );
  return item.availability === 'available' ? (
    <PricedLineRow draftId={draftId} item={item} />
  ) : (
    <FlaggedLineRow draftId={draftId} item={item} />
  );
}

/** Each row selects its own item, so a quantity change does not render the list. */
export const ReviewList = memo(function ReviewList({ draftId }: { draftId: string }): ReactElement {
  const { getText } = useLocale();
  const isShortWindow = useIsShortWindow();
  const itemKeys = useAppSelector((state) => [...selectReviewItems(state, draftId).keys()], shallowEqual);

  return (
    <VirtualList
      data={itemKeys}
      renderItem={({ item }) => <ReviewRow draftId={draftId} itemKey={item} />}
      keyExtractor={(itemKey) => itemKey}
      getItemType={parseItemType}
      ListEmptyComponent={
        <StateMessage
          icon="cart-outline"
          title={getText('ordering.emptyOrder')}
          message={getText('ordering.emptyOrderHint')}
        />
      }
      ListFooterComponent={
        <PricedDraftConsumer draftId={draftId}>
          {({ draft, customer, deliveryZone, totals }) => (
            <>
              <DeliveryFields
                draftId={draftId}
                zone={deliveryZone}
                allowedZones={customer.allowedZones}
                note={draft.note}
              />
              {isShortWindow && <TotalsCard totals={totals} />}
            </>
          )}
        </PricedDraftConsumer>
      }
    />
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  brand: {
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  unmetBrand: { backgroundColor: tones.warning.fill },
}));
