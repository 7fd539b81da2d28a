import { type AxiosAdapter, getAdapter } from 'axios';

/** Every path by which the app reaches a store. */
export interface Transport {
  sendRequest: AxiosAdapter;
  /** Maps a URL under the store to the one that native code loads: an image, a download or a WebSocket. */
  resolveUrl: (url: string) => string;
}

export function createHttpTransport(): Transport {
  return {
    // Only the XHR adapter uploads React Native's { uri, name, type } parts and reports progress.
    sendRequest: getAdapter('xhr'),
    resolveUrl: (url) => url,
  };
}
