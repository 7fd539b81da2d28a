import type { PushServices } from './PushServices';

export const devicePush: PushServices = { clearNotifications: async () => undefined };
