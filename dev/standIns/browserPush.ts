import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPushServices } from '../../src/services/push/createPushServices';
import type { PushServices } from '../../src/services/push/PushServices';
import { createWebSocket } from '../../src/services/push/webSocket';
import { createFakeSystemNotifications } from './systemNotifications';

/** The real gateway and stream. Only the system notifications are a stand-in. */
export function createBrowserPush(): PushServices {
  const system = createFakeSystemNotifications();
  system.deviceToken = null;
  system.access.canRunInBackground = false;
  return createPushServices({ system, storage: AsyncStorage, createSocket: createWebSocket });
}
