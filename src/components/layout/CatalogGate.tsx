import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { selectIsCatalogReady } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { useAppTheme } from '../../theme/theme';
import { Button } from '../Button';
import { ListSkeleton } from '../lists/ListSkeleton';
import { StateMessage } from './StateMessage';

function FirstSyncStatus(): ReactElement {
  const { colors } = useAppTheme();
  const { getText, formatNumber } = useLocale();
  const session = useSession();
  const isOnline = useIsOnline();
  const { isRestored, hasSyncFailed, products, customers } = useAppSelector((state) => state.catalog);

  if (!isRestored) return <ListSkeleton />;
  if (hasSyncFailed || !isOnline) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={getText('common.catalogSync.failed')}
        message={getText('common.catalogSync.failedHint')}
      >
        <Button label={getText('common.retry')} icon="refresh" onPress={() => void refreshSession(session)} />
      </StateMessage>
    );
  }

  const counts = {
    productCount: formatNumber(products.sortedRecords.length),
    customerCount: formatNumber(customers.sortedRecords.length),
  };
  return (
    <StateMessage
      icon="cloud-download-outline"
      title={getText('common.catalogSync.title')}
      message={getText('common.catalogSync.progress', counts)}
    >
      <ActivityIndicator color={colors.primary} />
    </StateMessage>
  );
}

/** Renders `children` once the local catalog is complete, and the state of the first sync until then. */
export function CatalogGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsCatalogReady) ? children : <FirstSyncStatus />;
}
