import type { QueryClient } from '@tanstack/react-query';
import { fetchProfile } from '../services/api/auth';
import { type ApiClient, createApiClient } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import type { Role } from '../services/api/schema';
import type { AppServices } from '../services/AppServices';
import { type CacheStorage, openCacheStorage } from '../services/cacheStorage';
import { persistCatalog } from '../store/catalog/persistence';
import { type CatalogSync, createCatalogSync } from '../store/catalog/sync';
import { type AppStore, createAppStore } from '../store/createAppStore';
import { createDraftStorage } from '../store/drafts/draftStorage';
import { persistDrafts } from '../store/drafts/persistence';
import { type AppLock, openAppLock } from './appLock';
import type { Credentials } from './credentials';
import { monitorConnectivity } from './monitorConnectivity';
import { createQueryClient } from './queryClient';
import { persistQueries } from './queryPersistence';

/**
 * All the state of one sign-in. The next sign-in gets a new one, so a reply that arrives late
 * can only reach objects that no screen shows any more.
 */
export interface Session extends Credentials, CatalogSync {
  client: ApiClient;
  store: AppStore;
  queryClient: QueryClient;
  cache: CacheStorage;
  lock: AppLock;
  saveDrafts: () => Promise<void>;
  /** Fetches the user's role, which an operator can change at any time. */
  syncRole: () => Promise<void>;
  /** Cancels the requests and stops the cache writes. */
  close: () => void;
}

/** A closed session calls none of these. */
interface SessionListeners {
  onUnauthorized?: () => void;
  onLockout?: () => void;
  onRoleFetched?: (role: Role) => Promise<void>;
}

export async function openSession(
  services: AppServices,
  { connection, token }: Credentials,
  { onUnauthorized, onLockout, onRoleFetched }: SessionListeners = {},
): Promise<Session> {
  const abortController = new AbortController();
  const isOpen = (): boolean => !abortController.signal.aborted;
  const store = createAppStore();
  const lock = await openAppLock(services, store, () => {
    if (isOpen()) onLockout?.();
  });
  const queryClient = createQueryClient();
  const cache = openCacheStorage(services.storage);
  const saveDrafts = await persistDrafts(store, createDraftStorage(services.storage, connection));
  const stopPersistingQueries = await persistQueries(queryClient, cache);
  // Home does not wait for the catalog.
  const catalogRestored = persistCatalog(store, cache);

  const client = createApiClient({ baseUrl: connection.baseUrl, transport: services.transport, token });
  client.defaults.signal = abortController.signal;
  const stopMonitoring = monitorConnectivity(store, client, services.network);

  const session: Session = {
    connection,
    token,
    client,
    store,
    queryClient,
    cache,
    lock,
    saveDrafts,
    async syncRole() {
      const { role } = await fetchProfile(client);
      if (isOpen()) await onRoleFetched?.(role);
    },
    ...createCatalogSync(store, client, catalogRestored),
    close() {
      abortController.abort();
      cache.close();
      stopMonitoring();
      stopPersistingQueries();
    },
  };

  client.interceptors.response.use(undefined, (error: unknown) => {
    const isUnauthorized = error instanceof ApiError && error.problem?.status === 401;
    if (isUnauthorized && isOpen()) onUnauthorized?.();
    return Promise.reject(error);
  });
  return session;
}
