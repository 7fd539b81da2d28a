import { createMemoryStorage } from '../../src/demo/memoryStorage';
import type { MemoryStore } from '../../src/demo/memoryStore';
import { notifyStaff } from '../../src/demo/notifications';
import type { NotificationContent, StoredNotification } from '../../src/demo/storeData';
import type { NewPushMessage } from '../../src/services/api/schema';
import { buildLocalNotification } from '../../src/services/push/backgroundCatchUp';
import { createPushServices } from '../../src/services/push/createPushServices';
import type { PushServices } from '../../src/services/push/PushServices';
import type { SystemMessage } from '../../src/services/push/SystemNotifications';
import { createMemorySocket } from './memoryStream';
import { createFakeSystemNotifications, type FakeSystemNotifications } from './systemNotifications';

export interface FakePush extends PushServices {
  system: FakeSystemNotifications;
  /** Set it before the app starts. While false, the app gets no toast and no live refresh. */
  isStreamEnabled: boolean;
  /** Every message passed to `PushGateway.send`, including those that failed. */
  sentMessages: NewPushMessage[];
  /** Notifies every staff account, and returns one notification for each. */
  fireNotification: (content: NotificationContent) => StoredNotification[];
  /** Returns the relay's push for `notification`, for `system.receivePush` and `system.tapMessage`. */
  buildPush: (notification: StoredNotification) => SystemMessage;
}

/** The real gateway, between the in-memory store and a fake operating system. */
export function createFakePush(store: MemoryStore): FakePush {
  const system = createFakeSystemNotifications();
  const services = createPushServices({
    system,
    storage: createMemoryStorage(),
    createSocket: (_url, listeners) => createMemorySocket(store, listeners),
  });

  const push: FakePush = {
    ...services,
    system,
    isStreamEnabled: false,
    sentMessages: [],
    fireNotification: (content) => notifyStaff(store, content),
    buildPush: (notification) =>
      buildLocalNotification(notification, store.data.delivery.storeId, notification.accountId),
    createGateway(context) {
      const gateway = services.createGateway(context);
      return {
        ...gateway,
        connect: () => (push.isStreamEnabled ? gateway.connect() : () => undefined),
        send(message) {
          push.sentMessages.push(message);
          return gateway.send(message);
        },
      };
    },
  };
  return push;
}
