import type { DeviceRegistration, NotificationKind } from '../api/schema';

export type DeviceToken = Omit<DeviceRegistration, 'locale'>;

export interface NotificationAccess {
  /** `requestable`: the system prompt can be shown. `denied`: only system settings can grant it. */
  permission: 'granted' | 'requestable' | 'denied' | 'unavailable';
  /** The Android channels that are turned off in system settings. */
  mutedChannels: NotificationKind[];
  canRunInBackground: boolean;
}

export interface SystemMessage {
  title: string;
  body: string;
  /** A `PushPayload`, unless another sender wrote the message. */
  data: unknown;
}

export interface LocalNotification extends SystemMessage {
  /** A notification replaces an earlier one with the same identifier. */
  identifier: string;
  channel: NotificationKind;
  data: Record<string, unknown>;
}

/** `silent` adds the message to the system's list, with no banner and no sound. */
export type ForegroundPresentation = 'hidden' | 'silent';

export type ForegroundHandler = (message: SystemMessage) => Promise<ForegroundPresentation>;

/** The operating system's side of notifications. It holds no rule of the app. */
export interface SystemNotifications {
  getAccess: () => Promise<NotificationAccess>;
  requestPermission: () => Promise<void>;
  /** Creates or renames the Android channels. */
  configureChannels: (names: Record<NotificationKind, string>) => Promise<void>;
  /** Rejects in a build without push keys, and in Expo Go. */
  getDeviceToken: () => Promise<DeviceToken>;
  registerBackgroundTask: () => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** Without a handler, a message that arrives in the foreground is hidden. */
  setForegroundHandler: (handler: ForegroundHandler | null) => void;
  /** Reports the data of the last unreported tap, then of each new one. Returns its cleanup. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
