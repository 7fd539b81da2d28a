import { AppState, type AppStateStatus } from 'react-native';
import { advanceClock, runExternalEvent } from './actions';

const listeners = new Set<(status: AppStateStatus) => void>();

// React Native's Jest preset replaces AppState with a mock that never calls its listeners.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the app to the background or the foreground, and lets it react. */
export function setAppState(status: AppStateStatus) {
  return runExternalEvent(() => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  });
}

export async function backgroundAppFor(durationMs: number) {
  await setAppState('background');
  await advanceClock(durationMs);
  await setAppState('active');
}
