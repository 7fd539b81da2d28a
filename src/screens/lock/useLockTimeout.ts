import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hasLockTimeoutElapsed, readClocks } from '../../session/lockTimeout';

/**
 * Calls `onTimeout` when the app returns from too long in the background. The call is made inside
 * the AppState event, so it precedes the first render in the foreground.
 */
export function useLockTimeout(onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundStart = AppState.currentState === 'background' ? readClocks() : null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundStart ??= readClocks();
        return;
      }
      if (backgroundStart && hasLockTimeoutElapsed(backgroundStart, readClocks())) handleTimeout();
      if (appState === 'active') backgroundStart = null;
    });
    return () => subscription.remove();
  }, []);
}
