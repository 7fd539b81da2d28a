import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListSkeleton } from '../lists/ListSkeleton';
import { ErrorMessage } from './StateMessage';

interface QueryContentProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a record, even a cached one whose refetch failed, or else its loading or error state. */
export function QueryContent<T>({ query, children }: QueryContentProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorMessage error={query.error} onRetry={query.refetch} />;
  return <ListSkeleton />;
}
