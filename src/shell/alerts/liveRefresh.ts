import debounce from 'lodash.debounce';
import type { ChangedResource } from '../../services/api/schema';
import type { Session } from '../../session/openSession';
import { coalesceRuns } from '../../utils/coalesceRuns';

const DEBOUNCE_MS = 200;
const MAX_DELAY_MS = 2_000;

const DASHBOARD_RESOURCES: ChangedResource[] = ['orders', 'customers', 'tickets', 'carts', 'settings'];
const REFERENCE_RESOURCES: ChangedResource[] = ['brands', 'categories', 'rates', 'settings'];

interface LiveRefresh {
  scheduleRefresh: (resource: ChangedResource) => void;
  cancelRefresh: () => void;
}

/** Fetches what `changed` frames name. A burst of frames costs one request for each affected list. */
export function createLiveRefresh(session: Session): LiveRefresh {
  const pendingResources = new Set<ChangedResource>();

  const refreshPendingResources = coalesceRuns(async () => {
    const resources = [...pendingResources];
    pendingResources.clear();
    const hasChanged = (...candidates: ChangedResource[]): boolean =>
      candidates.some((resource) => resources.includes(resource));
    const invalidateQueries = (name: string): Promise<void> =>
      session.queryClient.invalidateQueries({ queryKey: [name] });

    await Promise.allSettled([
      ...resources.map(invalidateQueries),
      hasChanged(...DASHBOARD_RESOURCES) && invalidateQueries('dashboard'),
      hasChanged(...REFERENCE_RESOURCES) && session.syncReferenceData(),
      hasChanged('products') && session.syncProducts(),
      hasChanged('customers') && session.syncCustomers(),
    ]);
  });
  const debouncedRefresh = debounce(refreshPendingResources, DEBOUNCE_MS, { maxWait: MAX_DELAY_MS });

  return {
    scheduleRefresh(resource) {
      pendingResources.add(resource);
      void debouncedRefresh();
    },
    cancelRefresh: debouncedRefresh.cancel,
  };
}
