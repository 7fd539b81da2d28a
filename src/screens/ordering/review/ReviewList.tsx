import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StateMessage } from '../../../components/layout/StateMessage';
import { VirtualList } from '../../../components/lists/VirtualList';
import type { FlaggedLine, PricedDraft, PricedLine } from '../../../domain/draftPricing';
import type { BrandProgress } from '../../../domain/totals';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useLocale } from '../../../locales/LocaleProvider';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { TotalsCard } from '../../orders/TotalsCard';
import { BrandMinimumBar } from '../shared/BrandMinimumBar';
import { DeliveryFields } from './DeliveryFields';
import { FlaggedLineRow, PricedLineRow } from './ReviewLineRow';

type ReviewItem = BrandProgress | PricedLine | FlaggedLine;

/** Lists the flagged lines first, then each brand followed by its lines. */
function listReviewItems({ flaggedLines, pricedLines, totals }: PricedDraft): ReviewItem[] {
  const itemsByBrandId = new Map<number, ReviewItem[]>(
    totals.brands.map((brand) => [brand.brandId, [brand]]),
  );
  for (const line of pricedLines) itemsByBrandId.get(line.brandId)?.push(line);
  return [flaggedLines, ...itemsByBrandId.values()].flat();
}

export function ReviewList({ pricedDraft }: { pricedDraft: PricedDraft }): ReactElement {
  const { draft, customer, deliveryZone } = pricedDraft;
  const styles = useStyles();
  const { getText } = useLocale();
  const isShortWindow = useIsShortWindow();

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (!('line' in item))
      return (
        <View style={[styles.brand, item.missingCents > 0 && styles.unmetBrand]}>
          <BrandMinimumBar {...item} />
        </View>
      );
    return item.availability === 'available' ? (
      <PricedLineRow draftId={draft.id} item={item} />
    ) : (
      <FlaggedLineRow draftId={draft.id} item={item} />
    );
  }

  return (
    <VirtualList
      data={listReviewItems(pricedDraft)}
      renderItem={renderItem}
      keyExtractor={(item) => ('line' in item ? `product:${item.line.productId}` : `brand:${item.brandId}`)}
      getItemType={(item) => ('line' in item ? item.availability : 'brand')}
      ListEmptyComponent={
        <StateMessage
          icon="cart-outline"
          title={getText('ordering.emptyOrder')}
          message={getText('ordering.emptyOrderHint')}
        />
      }
      ListFooterComponent={
        <>
          <DeliveryFields
            draftId={draft.id}
            zone={deliveryZone}
            allowedZones={customer.allowedZones}
            note={draft.note}
          />
          {isShortWindow && <TotalsCard totals={pricedDraft.totals} />}
        </>
      }
    />
  );
}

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
