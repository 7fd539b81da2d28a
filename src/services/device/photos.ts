import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { limitImageSize } from '../../domain/media';
import type { LocalFile } from './files';

export type PhotoSource = 'camera' | 'library';

export interface Photos {
  /** The library needs no permission, since the system's picker hands over only the chosen photos. */
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves to upright JPEG or PNG files within the size limit and without metadata; to none on cancel. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalFile[]>;
}

const JPEG_QUALITY = 0.85;
/** JPEG has no alpha channel, and would turn the transparent pixels of these formats black. */
const ALPHA_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

/** Decoding applies the EXIF orientation. Encoding drops the metadata, with the location, and converts HEIC. */
async function encodePhoto({ uri, mimeType = '' }: ImagePickerAsset): Promise<LocalFile> {
  const format = ALPHA_MIME_TYPES.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const uprightImage = await context.renderAsync();
  const resizedImage = await context.resize(limitImageSize(uprightImage)).renderAsync();
  const result = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
  [context, uprightImage, resizedImage].forEach((sharedObject) => sharedObject.release());
  return { uri: result.uri, name: `photo.${format}`, type: `image/${format}` };
}

export const devicePhotos: Photos = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async pickPhotos(source, maxCount) {
    const { assets } =
      source === 'camera'
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    const files: LocalFile[] = [];
    // One at a time, since a decoded camera photo takes about 50 MB.
    for (const asset of assets ?? []) files.push(await encodePhoto(asset));
    return files;
  },
};
