import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StateMessage } from '../../components/layout/StateMessage';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { RefreshFailedNotice } from '../../components/lists/RefreshFailedNotice';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import { applyBannerMove, useBannersQuery, useMoveBannerMutation } from '../../queries/banners';
import type { Banner } from '../../services/api/schema';
import { BannerCard } from './BannerCard';

function BannerGrid({ banners }: { banners: Banner[] }): ReactElement {
  const { getText } = useLocale();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const showErrorToast = useErrorToast();
  const moveMutation = useMoveBannerMutation();
  const orderedBanners = moveMutation.isPending ? applyBannerMove(banners, moveMutation.variables) : banners;

  if (banners.length === 0)
    return (
      <StateMessage
        icon="view-carousel-outline"
        title={getText('banners.emptyTitle')}
        message={getText('banners.emptyMessage')}
      />
    );
  return (
    <View style={styles.grid}>
      {orderedBanners.map((banner, index) => (
        <View key={banner.id} style={[styles.cell, isTablet && styles.halfCell]}>
          <BannerCard
            banner={banner}
            index={index}
            bannerCount={banners.length}
            isMoveDisabled={!isOnline || moveMutation.isPending}
            onMove={(toIndex) =>
              moveMutation.mutate({ bannerId: banner.id, toIndex }, { onError: showErrorToast })
            }
          />
        </View>
      ))}
    </View>
  );
}

export function BannersScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  const query = useBannersQuery();

  return (
    <Screen
      title={getText('storeSettings.banners')}
      actions={
        isAdmin && (
          <AddButton
            accessibilityLabel={getText('banners.add')}
            onPress={() => navigation.navigate('BannerEditor')}
          />
        )
      }
    >
      <ReadOnlyNotice />
      <QueryContent query={query}>
        {(banners) => (
          <>
            {query.error && <RefreshFailedNotice onRetry={query.refetch} />}
            <ScrollContent onRefresh={query.refetch}>
              <BannerGrid banners={banners} />
            </ScrollContent>
            <LastUpdated timestampMs={query.dataUpdatedAt} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  cell: { width: '100%', padding: 6 },
  halfCell: { width: '50%' },
});
