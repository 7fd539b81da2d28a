import { createPushDevice } from '../../../test/app/pushDevice';
import { buildNotification } from '../../../test/builders';

let device;

function addNotifications(ids, overrides = {}) {
  device.store.data.notifications.push(
    ...ids.map((id) => buildNotification({ id, title: `Alert ${id}`, ...overrides })),
  );
}

const getDeliveredTitles = () => device.system.deliveredMessages.map(({ title }) => title);
const getAcknowledgedId = () => device.store.data.authSessions[0].acknowledgedId;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createPushDevice();
  addNotifications([1]);
  await device.runBackgroundTask();
});

it('replays no history on its first run', () => {
  expect(getDeliveredTitles()).toEqual([]);
});

it('posts a notification with the identifier, channel and payload of a push', async () => {
  addNotifications([4], { type: 'ticket_message', resourceId: 9 });

  await device.runBackgroundTask();

  expect(device.system.deliveredMessages).toMatchObject([
    {
      identifier: 'memory-store-4',
      channel: 'tickets',
      data: { notificationId: 4, type: 'ticket_message', resourceId: 9, userId: 1, storeId: 'memory-store' },
    },
  ]);
});

it('posts each notification once across restarts', async () => {
  addNotifications([4, 6]);
  await device.runBackgroundTask();
  device.restartApp();

  await device.runBackgroundTask();

  expect(getDeliveredTitles()).toEqual(['Alert 4', 'Alert 6']);
});

it('moves the cursor of the stream', async () => {
  addNotifications([4]);

  await device.runBackgroundTask();

  expect((await device.connectStream()).sentFrames).toMatchObject([{ afterId: 4 }]);
});

it('acknowledges a muted notification without posting it', async () => {
  addNotifications([4], { muted: true });

  await device.runBackgroundTask();

  expect(getDeliveredTitles()).toEqual([]);
  expect(getAcknowledgedId()).toBe(4);
});

it('posts one summary for a channel with a backlog of several pages', async () => {
  addNotifications(Array.from({ length: 450 }, (_, index) => index + 2));
  addNotifications([500], { type: 'ticket_opened' });

  await device.runBackgroundTask();

  expect(getDeliveredTitles()).toEqual(['450 new', 'Alert 500']);
});

it('resumes at the notification that the system refused', async () => {
  addNotifications([4, 6]);
  const { presentNotification } = device.system;
  jest
    .spyOn(device.system, 'presentNotification')
    .mockImplementationOnce(presentNotification)
    .mockRejectedValueOnce(new Error('refused'));
  await expect(device.runBackgroundTask()).rejects.toThrow('refused');

  await device.runBackgroundTask();

  expect(getDeliveredTitles()).toEqual(['Alert 4', 'Alert 6']);
});

it('posts when the store has a relay that does not know this device', async () => {
  device.store.data.delivery.relayConfigured = true;
  addNotifications([4]);

  await device.runBackgroundTask();

  expect(getDeliveredTitles()).toEqual(['Alert 4']);
});

it('unregisters a device that has lost the permission, so that the email fallback applies', async () => {
  await device.getGateway().register({ token: 'device-token', platform: 'android' });
  device.system.access.permission = 'denied';

  await device.runBackgroundTask();

  expect(device.store.data.authSessions[0].device).toBeUndefined();
});

describe('leaves the backlog untouched', () => {
  async function expectUntouchedBacklog(options = {}) {
    addNotifications([4]);
    await device.runBackgroundTask(options);

    expect(getDeliveredTitles()).toEqual([]);
    expect(getAcknowledgedId()).toBeUndefined();
    expect((await device.connectStream()).sentFrames).toMatchObject([{ afterId: 1 }]);
  }

  it('when the relay serves this device', async () => {
    device.store.data.delivery.relayConfigured = true;
    await device.getGateway().register({ token: 'device-token', platform: 'android' });

    await expectUntouchedBacklog();
  });

  it('without the permission', async () => {
    device.system.access.permission = 'denied';

    await expectUntouchedBacklog();
  });

  it('when the app is opened during the task', () => expectUntouchedBacklog({ isForeground: true }));
});
