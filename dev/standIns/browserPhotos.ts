import type { Photos } from '../../src/services/device/photos';

export function createBrowserPhotos(): Photos {
  return {};
}
