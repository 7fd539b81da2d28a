import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { CacheStorage } from '../services/cacheStorage';

/** All queries share one stored value, and Android cannot read back a value over 2 MB. */
const MAX_STORED_LENGTH = 600_000;

type StoredQuery = DehydratedState['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first page of a list, and forgets a failed refetch. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const storedData = isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: storedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Orders lists before single records, and newer data before older. */
function compareByPriority(left: StoredQuery, right: StoredQuery): number {
  const listOrder = Number(isPagedData(right.state.data)) - Number(isPagedData(left.state.data));
  return listOrder || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

function serializeClient(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let storedLength = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (storedLength + queryLength > MAX_STORED_LENGTH) continue;
    storedLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads the cached queries, and stores each change until the returned function is called. */
export async function persistQueries(queryClient: QueryClient, cache: CacheStorage): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: cache,
    key: 'queries',
    serialize: serializeClient,
  });
  // A corrupt value is removed by the persister, and the lists are then fetched again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => undefined);
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
}
