import type { KeyValueStorage } from '../device/storage';
import { createAlertLogStorage } from './alertLog';
import { catchUpInBackground } from './backgroundCatchUp';
import { createGateway } from './createGateway';
import type { PushServices } from './PushServices';
import type { CreateSocket } from './reconnectingSocket';
import type { SystemNotifications } from './SystemNotifications';

interface PushDependencies {
  storage: KeyValueStorage;
  system: SystemNotifications;
  createSocket: CreateSocket;
}

export function createPushServices({ storage, system, createSocket }: PushDependencies): PushServices {
  const { openLog, deleteLog } = createAlertLogStorage(storage);

  return {
    system,
    createGateway: (context) =>
      createGateway(context, { system, createSocket, logPromise: openLog(context.connection.id) }),
    catchUpInBackground: async (context) =>
      catchUpInBackground(context, system, await openLog(context.connection.id)),
    async clearNotifications() {
      await Promise.allSettled([deleteLog(), system.dismissNotifications()]);
    },
  };
}
