import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { Column } from '../../../components/layout/Stack';
import { useBottomInset } from '../../../components/layout/useBottomInset';
import type { PricedDraft } from '../../../domain/draftPricing';
import { useLocale } from '../../../locales/LocaleProvider';
import { PAGE_PADDING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { ReviewFooter } from '../review/ReviewFooter';
import { ReviewList } from '../review/ReviewList';
import { SaveIndicator } from '../shared/SaveIndicator';

/** The review, shown beside the products on a tablet. */
export function OrderPanel({ pricedDraft }: { pricedDraft: PricedDraft }): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.panel, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      <ScreenHeader
        title={getText('ordering.order')}
        subtitle={getText('orders.lineCount', { count: pricedDraft.draft.lines.length })}
        actions={<SaveIndicator />}
      />
      <ReviewList draftId={pricedDraft.draft.id} />
      <Column style={styles.footer}>
        <ReviewFooter pricedDraft={pricedDraft} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: '42%',
    minWidth: 360,
    maxWidth: 460,
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footer: { padding: PAGE_PADDING, paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
}));
