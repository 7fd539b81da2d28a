import type { ReactElement } from 'react';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { selectCatalogSyncedAtMs } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { CatalogGate } from '../layout/CatalogGate';
import { LastUpdated } from './LastUpdated';
import { RefreshFailedNotice } from './RefreshFailedNotice';
import { VirtualList, type VirtualListProps } from './VirtualList';

/** A list read from the local catalog, with the states of its sync. */
export function CatalogList<T>(props: Omit<VirtualListProps<T>, 'onRefresh'>): ReactElement {
  const session = useSession();
  const syncedAtMs = useAppSelector(selectCatalogSyncedAtMs);
  const hasSyncFailed = useAppSelector((state) => state.catalog.hasSyncFailed);
  const refreshList = (): Promise<void> => refreshSession(session);

  return (
    <CatalogGate>
      {hasSyncFailed && <RefreshFailedNotice onRetry={refreshList} />}
      <VirtualList onRefresh={refreshList} {...props} />
      {syncedAtMs !== null && <LastUpdated timestampMs={syncedAtMs} />}
    </CatalogGate>
  );
}
