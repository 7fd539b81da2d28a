import type { LocalFile } from '../../src/services/device/files';
import type { Photos } from '../../src/services/device/photos';

export interface FakePhotos extends Photos {
  isCameraPermissionGranted: boolean;
  /** How many photos the user selects in the library. Like some Android pickers, it ignores `maxCount`. */
  librarySelectionCount: number;
}

export function createFakePhotos(): FakePhotos {
  let photoCount = 0;

  function createPhoto(): LocalFile {
    photoCount += 1;
    return { uri: `file:///photos/${photoCount}.jpg`, name: 'photo.jpeg', type: 'image/jpeg' };
  }

  const photos: FakePhotos = {
    isCameraPermissionGranted: true,
    librarySelectionCount: 1,
    requestCameraPermission: async () => photos.isCameraPermissionGranted,
    pickPhotos: async (source) =>
      Array.from({ length: source === 'camera' ? 1 : photos.librarySelectionCount }, createPhoto),
  };
  return photos;
}
