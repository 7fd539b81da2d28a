import type { PushServices } from '../../src/services/push/PushServices';

export function createFakePush(): PushServices {
  return { clearNotifications: async () => undefined };
}
