import * as fc from 'fast-check';
import { createPushDevice, flushPromises } from '../../../test/app/pushDevice';
import { buildNotification } from '../../../test/builders';

let device;

const buildFrame = (id, overrides = {}) => ({
  type: 'notification',
  notification: buildNotification({ id, ...overrides }),
});
const buildReady = (lastId) => ({ type: 'ready', lastId });
const buildPush = (id) => device.buildPush(buildNotification({ id }));

async function registerNewDevice() {
  device = createPushDevice();
  await device.getGateway().register({ token: 'device-token', platform: 'android' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await registerNewDevice();
});

describe('notifications from the stream', () => {
  it('raises a backlog as one event, and each live notification alone', async () => {
    await device.connectStream(buildFrame(3), buildFrame(7), buildReady(7), buildFrame(12), buildFrame(20));

    expect(device.getAlertIds()).toEqual([[3, 7], [12], [20]]);
  });

  it('raises a backlog once when the connection drops in the middle of it', async () => {
    await device.connectStream(buildFrame(3));
    device.restartApp();

    await device.connectStream(buildFrame(3), buildFrame(7), buildReady(7));

    expect(device.getAlertIds()).toEqual([[3, 7]]);
  });

  it.each(['muted', 'pushed', 'read'])('acknowledges a %s notification without an alert', async (flag) => {
    const socket = await device.connectStream(buildReady(0), buildFrame(5, { [flag]: true }));

    expect(device.getAlertIds()).toEqual([]);
    expect(socket.sentFrames.at(-1)).toEqual({ type: 'ack', id: 5 });
  });

  it('raises a pushed notification if the system had no permission to show it', async () => {
    device.system.access.permission = 'denied';

    await device.connectStream(buildFrame(5, { pushed: true }), buildReady(5));

    expect(device.getAlertIds()).toEqual([[5]]);
  });

  it('raises an id that the store issues again after a resync', async () => {
    await device.connectStream(buildReady(0), buildFrame(5));
    device.restartApp();

    await device.connectStream({ type: 'resync_required' }, buildReady(2), buildFrame(5));

    expect(device.getAlertIds()).toEqual([[5], [5]]);
  });

  it('keeps removing duplicates when the storage is full', async () => {
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await device.connectStream(buildReady(0), buildFrame(5), buildFrame(5));

    expect(device.getAlertIds()).toEqual([[5]]);
  });
});

describe('a push in the foreground', () => {
  it('is not raised after its stream frame, even across a restart', async () => {
    await device.connectStream(buildReady(0), buildFrame(5));
    device.restartApp();
    await device.connectStream(buildReady(5));

    await device.system.receivePush(buildPush(5));

    expect(device.getAlertIds()).toEqual([[5]]);
    expect(device.system.deliveredMessages).toEqual([]);
  });

  it('is raised when it arrives after a frame that was marked as pushed', async () => {
    await device.connectStream(buildFrame(5, { pushed: true }), buildReady(5));

    await device.system.receivePush(buildPush(5));

    expect(device.getAlertIds()).toEqual([[5]]);
  });

  it('is listed silently behind the lock, and joins the next backlog', async () => {
    await device.system.receivePush(buildPush(5));
    expect(device.getAlertIds()).toEqual([]);
    expect(device.system.deliveredMessages).toHaveLength(1);

    await device.connectStream(buildFrame(4), buildFrame(5, { pushed: true }), buildReady(5));
    expect(device.getAlertIds()).toEqual([[4, 5]]);
  });

  it('gives one alert for each event, in any order of frames, pushes and restarts', async () => {
    const stepsArbitrary = fc.array(fc.constantFrom('frame', 'restart', 2, 5, 9, 14), { size: 'medium' });

    async function checkSteps(steps) {
      await registerNewDevice();
      const unsentFrames = [2, 5, 9, 14].map((id) => buildFrame(id));
      await device.connectStream(buildReady(0));
      for (const step of steps) {
        if (step === 'frame') device.sockets.at(-1).receiveFrames(...unsentFrames.splice(0, 1));
        else if (step === 'restart') {
          device.restartApp();
          const socket = await device.connectStream();
          socket.receiveFrames(buildReady(socket.sentFrames[0].afterId));
        } else await device.system.receivePush(buildPush(step));
      }
      device.sockets.at(-1).receiveFrames(...unsentFrames);

      expect(
        device
          .getAlertIds()
          .flat()
          .sort((left, right) => left - right),
      ).toEqual([2, 5, 9, 14]);
    }

    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: 40 });
  });
});

describe.each([
  ['another user', { userId: 2 }],
  ['another store', { storeId: 'other-store' }],
  ['no notification', { notificationId: undefined }],
])('a payload for %s', (_name, overrides) => {
  const buildForeignPush = () => ({ ...buildPush(5), data: { ...buildPush(5).data, ...overrides } });

  it('is neither listed nor raised', async () => {
    await device.system.receivePush(buildForeignPush());
    await device.connectStream(buildReady(0));

    expect(device.getAlertIds()).toEqual([]);
    expect(device.system.deliveredMessages).toEqual([]);
  });

  it('opens nothing when tapped', async () => {
    const handleTap = jest.fn();
    device.getGateway().onTap(handleTap);

    device.system.tapMessage(buildForeignPush());
    await flushPromises();

    expect(handleTap).not.toHaveBeenCalled();
  });
});

describe('a tap that launches the app', () => {
  const handleTap = jest.fn();

  async function launchByTap() {
    device.system.tapMessage(buildPush(5));
    device.restartApp();
    const unsubscribe = device.getGateway().onTap(handleTap);
    await flushPromises();
    unsubscribe();
  }

  beforeEach(() => {
    handleTap.mockClear();
    return launchByTap();
  });

  it('is reported once, even if the system repeats it', async () => {
    await launchByTap();

    expect(handleTap.mock.calls).toEqual([[{ id: 5, type: 'order_created', resourceId: 1 }]]);
  });

  it('is not raised again by the backlog', async () => {
    await device.connectStream(buildFrame(5), buildFrame(6), buildReady(6));

    expect(device.getAlertIds()).toEqual([[6]]);
  });
});
