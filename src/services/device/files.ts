import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A file on the device, in the shape that React Native's `FormData` takes as a part. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
  /** In bytes, if the picker reports it. */
  size?: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: () => void;
}

export interface Files {
  /** Resolves to null if the user cancels. Without `mimeType`, any file can be picked. */
  pickFile: (mimeType?: string) => Promise<LocalFile | null>;
  /** Downloads to the cache directory and resolves to the file's URI. Rejects with a `DownloadError`. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Deletes every download, and the copies of picked files and photos. */
  deleteCachedFiles: () => Promise<void>;
}

export class DownloadError extends Error {
  /** `status` is the HTTP status, or null if no complete response arrived. */
  constructor(
    message: string,
    readonly status: number | null,
  ) {
    super(message);
    this.name = 'DownloadError';
  }
}

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** Expo's pickers and its image manipulator each write to a cache directory of their own. */
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** expo-file-system reports the HTTP status only in the text of its error. */
function convertToDownloadError(error: unknown): DownloadError {
  const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
  return new DownloadError(String(error), status === undefined ? null : Number(status));
}

export const deviceFiles: Files = {
  async pickFile(mimeType) {
    const asset = (await getDocumentAsync({ type: mimeType })).assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
      size: asset.size,
    };
  },

  async downloadFile({ url, fileName, ...options }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      // The demo's files are already on the device.
      if (url.startsWith('file:')) await new File(url).copy(file, { overwrite: true });
      // A task waits 60 s for a reply. On Android, File.downloadFileAsync waits only 10 s.
      else
        await File.createDownloadTask(url, file, { ...options, sessionType: 'foreground' }).downloadAsync();
    } catch (error) {
      throw convertToDownloadError(error);
    }
    return file.uri;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
