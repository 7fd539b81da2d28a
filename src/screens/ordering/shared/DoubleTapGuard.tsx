import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Keeps the second tap of a double tap on the previous screen from reaching `children`. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocked, setIsBlocked] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocked(true);
      };
    }, []),
  );

  return <View style={isBlocked && styles.blocked}>{children}</View>;
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
