import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPushServices } from './createPushServices';
import { deviceNotifications } from './deviceNotifications';
import { createWebSocket } from './webSocket';

export const devicePush = createPushServices({
  storage: AsyncStorage,
  system: deviceNotifications,
  createSocket: createWebSocket,
});
