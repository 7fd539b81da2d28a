import { QueryClient } from '@tanstack/react-query';

/** A query key starts with the resource's name in the API, so that one invalidation refreshes all its lists. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query is fetched again when the connection returns, so it needs no retry of its own.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // By default an offline mutation pauses and fires later. Nothing may be sent by itself.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
