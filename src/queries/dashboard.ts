import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDashboard } from '../services/api/dashboard';
import type { Dashboard } from '../services/api/schema';
import { useSession } from '../session/SessionProvider';

/** No `changed` frame reports a cart that becomes abandoned, or the end of the store's day. */
const POLL_INTERVAL_MS = 60_000;

export function useDashboardQuery({ isPolling = false } = {}): UseQueryResult<Dashboard> {
  const { client } = useSession();
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => fetchDashboard(client),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}
