import type { Photos } from '../../src/services/device/photos';

export function createFakePhotos(): Photos {
  return {};
}
