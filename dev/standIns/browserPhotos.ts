import { devicePhotos, type Photos } from '../../src/services/device/photos';
import { convertToBrowserFile } from './browserFiles';

/** Opens the browser's file chooser for both the camera and the library, and resizes as a phone does. */
export function createBrowserPhotos(): Photos {
  return {
    requestCameraPermission: async () => true,
    async pickPhotos(source, maxCount) {
      const files = await devicePhotos.pickPhotos(source, maxCount);
      return Promise.all(files.map(convertToBrowserFile));
    },
  };
}
