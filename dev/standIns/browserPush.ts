import type { PushServices } from '../../src/services/push/PushServices';

export function createBrowserPush(): PushServices {
  return { clearNotifications: async () => undefined };
}
