import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createHttpTransport, type Transport } from '../src/services/api/transport';
import { DEV_STORE_URL } from './storeUrl';

function getLocalStoreOrigin(): string {
  const storePort = process.env.EXPO_PUBLIC_STORE_PORT;
  // The browser tests serve the preview and the store from one origin.
  if (!storePort) return location.origin;
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${metroHost}`).hostname}:${storePort}`;
}

/** Maps `DEV_STORE_URL` to the local server, so that a phone signs in with no certificate to install. */
export function createDevTransport(): Transport {
  const { sendRequest } = createHttpTransport();
  const localOrigin = getLocalStoreOrigin();

  function resolveUrl(url: string): string {
    const isDevStore = url === DEV_STORE_URL || url.startsWith(`${DEV_STORE_URL}/`);
    return isDevStore ? localOrigin + url.slice(DEV_STORE_URL.length) : url;
  }

  return {
    resolveUrl,
    sendRequest: (config) => sendRequest({ ...config, baseURL: resolveUrl(config.baseURL ?? '') }),
  };
}
