import type { DownloadRequest, Files, LocalFile } from '../../src/services/device/files';

export interface FakeFiles extends Files {
  /** What the picker returns. Null cancels it. */
  pickedFile: LocalFile | null;
  /** The downloads that are in the cache. */
  downloads: DownloadRequest[];
  sharedUris: string[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    downloads: [],
    sharedUris: [],
    pickFile: async () => files.pickedFile,
    async downloadFile(request) {
      files.downloads.push(request);
      return `file:///cache/${request.fileName}`;
    },
    async shareFile(uri) {
      files.sharedUris.push(uri);
    },
    async deleteCachedFiles() {
      files.downloads = [];
    },
  };
  return files;
}
