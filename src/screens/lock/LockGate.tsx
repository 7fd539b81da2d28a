import { type ReactElement, type ReactNode, type SyntheticEvent, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLocked, setLocked } from '../../store/lock';
import { createThemedStyles } from '../../theme/theme';
import { LockScreen } from './LockScreen';
import { useLockTimeout } from './useLockTimeout';

/** A hardware keyboard can focus and click the controls that touches cannot reach. */
const KEYBOARD_BLOCKING_PROPS = {
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event: SyntheticEvent) => event.stopPropagation(),
};

function ProtectedContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { screenPrivacy } = useServices();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  // The content is covered on leaving the foreground, since the first frame after a return precedes any JavaScript.
  const isCovered = !useIsInteractive();
  useLockTimeout(() => dispatch(setLocked(true)));

  useEffect(() => {
    void screenPrivacy.enableSwitcherProtection();
    // On Android this rejects if the activity is already destroyed.
    return () => void screenPrivacy.disableSwitcherProtection().catch(() => undefined);
  }, [screenPrivacy]);

  return (
    <View style={styles.frame}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.coveredContent]}
        {...(isLocked && KEYBOARD_BLOCKING_PROPS)}
      >
        {children}
      </View>
      {isCovered && !isLocked && (
        <View style={[StyleSheet.absoluteFill, styles.frame, styles.logoCover]}>
          <Logo size={72} />
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            <LockScreen />
          </OverlayHost>
        </View>
      )}
    </View>
  );
}

/** Covers `children` while the app is locked or in the background. They stay mounted. The demo has no lock. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return useSession().connection.demo ? children : <ProtectedContent>{children}</ProtectedContent>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
  logoCover: { alignItems: 'center', justifyContent: 'center' },
}));
