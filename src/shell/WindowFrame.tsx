import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { createThemedStyles } from '../theme/theme';

/**
 * Keeps the app above the keyboard, since neither iOS nor an edge-to-edge Android window resizes.
 * Its color shows behind the keyboard and beside a notch.
 */
export function WindowFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
