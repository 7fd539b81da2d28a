import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();

const WIFI = { type: 'WIFI', isConnected: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true };
const DISCONNECTED = { type: 'NONE', isConnected: false };

async function subscribeOnWifi() {
  const reports: boolean[] = [];
  jest.mocked(getNetworkStateAsync).mockResolvedValue(WIFI);
  const unsubscribe = deviceNetwork.subscribe((isConnected) => reports.push(isConnected));
  await jest.advanceTimersByTimeAsync(0);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { reports, emitState, unsubscribe };
}

describe('deviceNetwork', () => {
  it('detects a reconnection for which the system emits no event', async () => {
    const { reports, emitState } = await subscribeOnWifi();
    emitState(DISCONNECTED);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(reports).toEqual([true, false, true]);
  });

  it('ignores an event that repeats the state', async () => {
    const { reports, emitState } = await subscribeOnWifi();

    emitState(WIFI);

    expect(reports).toEqual([true]);
  });

  it('reports a switch to another network type', async () => {
    const { reports, emitState } = await subscribeOnWifi();

    emitState(CELLULAR);

    expect(reports).toEqual([true, true]);
  });

  it('stops polling after it is unsubscribed', async () => {
    const { emitState, unsubscribe } = await subscribeOnWifi();
    emitState(DISCONNECTED);

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});
