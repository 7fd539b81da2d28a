import { createFakeSystemNotifications } from '../../dev/standIns/systemNotifications';
import { createApiClient } from '../../src/services/api/client';
import { createPushServices } from '../../src/services/push/createPushServices';
import { createTestEnvironment } from './environment';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** The real push services without any screen, on sockets whose server side the test controls. */
export function createPushDevice() {
  const { store, faults, services } = createTestEnvironment();
  const { storage, transport } = services;
  const system = createFakeSystemNotifications();
  const token = store.issueToken(1);
  const storeUrl = 'https://shop.example';
  const context = {
    client: createApiClient({ baseUrl: storeUrl, transport, token }),
    connection: { id: 'connection-1', userId: 1 },
    language: 'en',
    token,
    storeUrl,
  };
  const sockets = [];
  const events = [];
  let push, gateway, disconnect, unsubscribe;

  function createSocket(url, listeners) {
    const sentFrames = [];
    const receiveFrames = (...frames) =>
      frames.forEach((frame) => listeners.onMessage(JSON.stringify(frame)));
    const socket = {
      url,
      sentFrames,
      receiveFrames,
      ...listeners,
      send: (text) => sentFrames.push(JSON.parse(text)),
      close: jest.fn(),
    };
    sockets.push(socket);
    return socket;
  }

  /** Discards everything but the storage. */
  function restartApp() {
    disconnect?.();
    unsubscribe?.();
    push = createPushServices({ storage, system, createSocket });
    gateway = push.createGateway(context);
    unsubscribe = gateway.onReceive((event) => events.push(event));
  }

  restartApp();
  return {
    store,
    faults,
    storage,
    system,
    context,
    sockets,
    events,
    restartApp,
    buildPush: services.push.buildPush,
    getGateway: () => gateway,
    clearNotifications: () => push.clearNotifications(),
    disconnectStream: () => disconnect(),
    /** Returns the ids of each `alerts` event. */
    getAlertIds: () =>
      events.filter(({ type }) => type === 'alerts').map(({ alerts }) => alerts.map(({ id }) => id)),
    /** Opens a stream on which the server sends `frames`, and returns its socket. */
    async connectStream(...frames) {
      disconnect = gateway.connect();
      await flushPromises();
      sockets.at(-1).onOpen();
      sockets.at(-1).receiveFrames(...frames);
      await flushPromises();
      return sockets.at(-1);
    },
    runBackgroundTask: ({ isForeground = false } = {}) =>
      push.catchUpInBackground({
        ...context,
        isForeground: () => isForeground,
        summarizeAlerts: (alerts) => ({ title: `${alerts.length} new`, body: '' }),
      }),
  };
}
