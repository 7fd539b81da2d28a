import type {
  DeviceToken,
  ForegroundHandler,
  NotificationAccess,
  SystemMessage,
  SystemNotifications,
} from '../../src/services/push/SystemNotifications';

export interface FakeSystemNotifications extends SystemNotifications {
  access: NotificationAccess;
  /** The user's answer to the next permission prompt. */
  promptResult: NotificationAccess['permission'];
  /** Null for a build without push keys. */
  deviceToken: DeviceToken | null;
  isBackgroundTaskRegistered: boolean;
  /** The system's notification list. */
  deliveredMessages: SystemMessage[];
  /** Delivers a push while the app is in the foreground. */
  receivePush: (message: SystemMessage) => Promise<void>;
  /** Also works before the app starts, as a tap that launches it. */
  tapMessage: (message: SystemMessage) => void;
}

export function createFakeSystemNotifications(): FakeSystemNotifications {
  let foregroundHandler: ForegroundHandler | null = null;
  let tapListener: ((data: unknown) => void) | null = null;
  let unreportedTap: SystemMessage | null = null;

  const system: FakeSystemNotifications = {
    access: { permission: 'granted', mutedChannels: [], canRunInBackground: true },
    promptResult: 'granted',
    deviceToken: { token: 'device-token', platform: 'android' },
    isBackgroundTaskRegistered: false,
    deliveredMessages: [],

    getAccess: async () => ({ ...system.access }),
    configureChannels: async () => undefined,
    async requestPermission() {
      system.access.permission = system.promptResult;
    },
    async getDeviceToken() {
      if (!system.deviceToken) throw new Error('deviceToken is null');
      return system.deviceToken;
    },
    async registerBackgroundTask() {
      system.isBackgroundTaskRegistered = true;
    },
    async presentNotification(notification) {
      system.deliveredMessages.push(notification);
    },
    async dismissNotifications() {
      system.deliveredMessages = [];
    },
    setForegroundHandler(handler) {
      foregroundHandler = handler;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unreportedTap) system.tapMessage(unreportedTap);
      return () => {
        tapListener = null;
      };
    },

    async receivePush(message) {
      if ((await foregroundHandler?.(message)) === 'silent') system.deliveredMessages.push(message);
    },
    tapMessage(message) {
      unreportedTap = tapListener ? null : message;
      tapListener?.(message.data);
    },
  };
  return system;
}
