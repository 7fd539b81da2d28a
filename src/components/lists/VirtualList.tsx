import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { PAGE_PADDING } from '../../theme/metrics';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

export interface VirtualListProps<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** The list scrolls back to its top when this changes. Build it from the search text and the filters. */
  filterKey?: string;
}

/** By default FlashList holds the visible rows in place, which hides a new row above them. */
const CONTENT_POSITION = { disabled: true };

export function VirtualList<T>({ onRefresh, filterKey, ...props }: VirtualListProps<T>): ReactElement {
  const listRef = useRef<FlashListRef<T>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: PAGE_PADDING, paddingVertical: 4 } });
