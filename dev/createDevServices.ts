import { Platform } from 'react-native';
import type { AppServices } from '../src/services/AppServices';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserStandIns } from './standIns/createBrowserStandIns';
import { createDevTransport } from './transport';

/** A phone keeps its real camera, keychain and other device services. The browser gets stand-ins. */
export function createDevServices(): AppServices {
  const services = { ...createDeviceServices(), transport: createDevTransport() };
  return Platform.OS === 'web' ? { ...services, ...createBrowserStandIns() } : services;
}
