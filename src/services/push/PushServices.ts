import type { BackgroundContext } from './backgroundCatchUp';
import type { GatewayContext, PushGateway } from './PushGateway';
import type { SystemNotifications } from './SystemNotifications';

export interface PushServices {
  system: SystemNotifications;
  createGateway: (context: GatewayContext) => PushGateway;
  /** Posts local notifications for what arrived since the cursor, unless the relay serves this device. */
  catchUpInBackground: (context: BackgroundContext) => Promise<void>;
  /** Dismisses the delivered notifications and deletes the cursor. Sign-out calls it. It never rejects. */
  clearNotifications: () => Promise<void>;
}
