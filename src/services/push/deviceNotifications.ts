import { isRunningInExpoGo } from 'expo';
import { applicationId } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationKind } from '../api/schema';
import { NOTIFICATION_KINDS } from './alertRules';
import { canRunBackgroundTask, registerBackgroundTask } from './backgroundTask';
import type { NotificationAccess, SystemNotifications } from './SystemNotifications';

const IS_ANDROID = Platform.OS === 'android';
/** Expo Go rejects every call about channels. */
const HAS_CHANNELS = IS_ANDROID && !isRunningInExpoGo();

async function getPermission(): Promise<NotificationAccess['permission']> {
  // Android 13 reports "denied" before the first prompt, so `canAskAgain` decides.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function getMutedChannels(): Promise<NotificationKind[]> {
  const channels = HAS_CHANNELS ? await Notifications.getNotificationChannelsAsync() : [];
  return NOTIFICATION_KINDS.filter((kind) =>
    channels.some(({ id, importance }) => id === kind && importance === Notifications.AndroidImportance.NONE),
  );
}

export const deviceNotifications: SystemNotifications = {
  registerBackgroundTask,
  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async getAccess() {
    const [permission, mutedChannels, canRunInBackground] = await Promise.all([
      getPermission(),
      getMutedChannels(),
      canRunBackgroundTask(),
    ]);
    return { permission, mutedChannels, canRunInBackground };
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async configureChannels(names) {
    if (!HAS_CHANNELS) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Promise.all(
      NOTIFICATION_KINDS.map((kind) =>
        Notifications.setNotificationChannelAsync(kind, { name: names[kind], importance }),
      ),
    );
  },

  async getDeviceToken() {
    // On iOS, Expo Go would return a token for its own bundle id.
    if (isRunningInExpoGo()) throw new Error("Expo Go has no device token that the store's relay can use");
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: IS_ANDROID ? 'android' : 'ios', bundleId: applicationId };
  },

  async presentNotification({ identifier, channel, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data, sound: true },
      trigger: IS_ANDROID ? { channelId: channel } : null,
    });
  },

  setForegroundHandler(handler) {
    Notifications.setNotificationHandler(
      handler && {
        async handleNotification({ request: { content } }) {
          const presentation = await handler({
            title: content.title ?? '',
            body: content.body ?? '',
            data: content.data,
          });
          return {
            shouldShowList: presentation === 'silent',
            shouldShowBanner: false,
            shouldPlaySound: false,
            shouldSetBadge: false,
          };
        },
      },
    );
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
