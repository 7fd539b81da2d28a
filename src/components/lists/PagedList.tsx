import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { useAppTheme } from '../../theme/theme';
import { ErrorMessage } from '../layout/StateMessage';
import { LastUpdated } from './LastUpdated';
import { ListSkeleton } from './ListSkeleton';
import { RefreshFailedNotice } from './RefreshFailedNotice';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<T> extends Omit<VirtualListProps<T>, 'data' | 'onRefresh'> {
  query: PagedQuery<T>;
}

/** A server list with its loading, error and cached states. The next page loads on scroll. */
export function PagedList<T>({ query, ...props }: PagedListProps<T>): ReactElement {
  const { colors } = useAppTheme();
  if (!query.items)
    return query.error ? <ErrorMessage error={query.error} onRetry={query.refetch} /> : <ListSkeleton />;

  return (
    <>
      {query.error && <RefreshFailedNotice onRetry={query.refetch} />}
      <VirtualList
        data={query.items}
        onRefresh={query.refetch}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          query.isLoadingNextPage ? <ActivityIndicator color={colors.primary} style={styles.spinner} /> : null
        }
        {...props}
      />
      <LastUpdated timestampMs={query.updatedAtMs} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 16 } });
