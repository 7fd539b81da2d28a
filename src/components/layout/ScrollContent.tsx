import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { PAGE_PADDING } from '../../theme/metrics';
import { useRefreshControl } from '../lists/useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The padded, scrolling body of a detail screen or a form. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(() => scrollViewRef.current);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: PAGE_PADDING, paddingTop: 4 } });
