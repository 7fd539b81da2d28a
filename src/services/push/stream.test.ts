import { createPushDevice, flushPromises } from '../../../test/app/pushDevice';
import { buildNotification } from '../../../test/builders';

const READY = { type: 'ready', lastId: 10 };
let device;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  device = createPushDevice();
});

async function measureReconnectDelayMs() {
  const startMs = Date.now();
  device.sockets.at(-1).onClose(1006);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startMs;
}

describe('subscribing', () => {
  it('starts from now on a fresh sign-in, and acknowledges nothing', async () => {
    const socket = await device.connectStream(READY);

    expect(socket.url).toBe('wss://shop.example/notifications/stream');
    expect(socket.sentFrames).toEqual([{ type: 'subscribe', token: 'token-1', afterId: null, locale: 'en' }]);
  });

  it('continues from the cursor after a restart, and repeats the acknowledgement', async () => {
    await device.connectStream(READY);
    device.restartApp();

    expect((await device.connectStream(READY)).sentFrames).toMatchObject([
      { afterId: 10 },
      { type: 'ack', id: 10 },
    ]);
  });

  it.each([
    ['a sign-out', () => device.clearNotifications()],
    ['another sign-in', () => (device.context.connection.id = 'connection-2')],
    ['a corrupt write', () => device.storage.setItem('alertLog', '{"cur')],
  ])('has no cursor after %s', async (_cause, loseCursor) => {
    await device.connectStream(READY);
    await loseCursor();
    device.restartApp();

    expect((await device.connectStream()).sentFrames).toMatchObject([{ afterId: null }]);
  });

  it('stores no frame that arrives after sign-out', async () => {
    const socket = await device.connectStream();
    await device.clearNotifications();

    socket.receiveFrames(READY);

    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  it('reports stale data on ready', async () => {
    await device.connectStream(READY);

    expect(device.events).toContainEqual({ type: 'stale' });
  });
});

describe('reconnecting', () => {
  it('doubles the delay up to 30 s', async () => {
    await device.connectStream();
    const delaysMs = [];

    for (let attempt = 0; attempt < 7; attempt += 1) delaysMs.push(await measureReconnectDelayMs());

    expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('shortens the delay by up to half as jitter', async () => {
    jest.mocked(Math.random).mockReturnValue(0);
    await device.connectStream();

    expect(await measureReconnectDelayMs()).toBe(500);
  });

  it('resets the delay once a connection has lasted until a heartbeat', async () => {
    await device.connectStream();
    await measureReconnectDelayMs();
    device.sockets.at(-1).receiveFrames(READY, { type: 'heartbeat' });

    expect(await measureReconnectDelayMs()).toBe(1_000);
  });

  it('closes the socket 60 s after its last frame', async () => {
    const socket = await device.connectStream(READY);
    await jest.advanceTimersByTimeAsync(25_000);
    socket.receiveFrames({ type: 'heartbeat' });

    await jest.advanceTimersByTimeAsync(59_999);
    expect(socket.close).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(socket.close).toHaveBeenCalledTimes(1);
    expect(device.getGateway().getStatus()).toBe('connecting');
  });

  it('retries a connection that gives no frame within 15 s', async () => {
    await device.connectStream();

    await jest.advanceTimersByTimeAsync(16_000);

    expect(device.sockets).toHaveLength(2);
  });

  it('ignores what follows an unreadable frame, so that the cursor skips nothing', async () => {
    const socket = await device.connectStream(READY);

    socket.onMessage('{"type":"notifi');
    socket.receiveFrames({ type: 'notification', notification: buildNotification({ id: 12 }) });
    await jest.advanceTimersByTimeAsync(1_000);
    device.sockets[1].onOpen();

    expect(device.sockets[1].sentFrames).toMatchObject([{ afterId: 10 }]);
  });

  it('stops after close code 4401, and reports it', async () => {
    (await device.connectStream()).onClose(4401);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(device.sockets).toHaveLength(1);
    expect(device.events).toContainEqual({ type: 'unauthorized' });
  });

  it.each([1000, 1006, 1011, 4408])('does not take close code %i for a sign-out', async (code) => {
    (await device.connectStream()).onClose(code);

    expect(device.events).not.toContainEqual({ type: 'unauthorized' });
  });

  it('cancels a scheduled attempt on disconnect', async () => {
    (await device.connectStream()).onClose(1006);

    device.disconnectStream();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(device.sockets).toHaveLength(1);
  });
});

describe('while the stream is down', () => {
  const notification = buildNotification({ id: 11 });

  beforeEach(async () => {
    const socket = await device.connectStream(READY);
    device.store.data.notifications.push(notification);
    device.faults.addFault({ type: 'delay', delayMs: 100 });
    socket.onClose(1006);
    await flushPromises();
  });

  it('catches up and acknowledges by HTTP', async () => {
    await jest.advanceTimersByTimeAsync(100);

    expect(device.getAlertIds()).toEqual([[11]]);
    expect(device.store.data.authSessions[0].acknowledgedId).toBe(11);
  });

  it('leaves a reply that arrives after the disconnect to the next connection', async () => {
    device.disconnectStream();
    await jest.advanceTimersByTimeAsync(100);

    expect(device.getAlertIds()).toEqual([]);
    expect((await device.connectStream()).sentFrames).toMatchObject([{ afterId: 10 }]);
  });
});
