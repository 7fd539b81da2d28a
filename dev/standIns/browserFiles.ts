import { deviceFiles, DownloadError, type Files, type LocalFile } from '../../src/services/device/files';

/** A browser's `FormData` takes only a `Blob`, so this returns one that is also a `LocalFile`. */
export async function convertToBrowserFile({ uri, name, type }: LocalFile): Promise<LocalFile> {
  const blob = await (await fetch(uri)).blob();
  return Object.assign(new File([blob], name, { type }), { uri });
}

/** Uses the browser's file chooser, and its downloads in place of the share sheet. */
export function createBrowserFiles(): Files {
  const fileNamesByUri = new Map<string, string>();

  return {
    async pickFile(mimeType) {
      const file = await deviceFiles.pickFile(mimeType);
      return file && convertToBrowserFile(file);
    },
    async downloadFile({ url, headers, signal, fileName }) {
      const response = await fetch(url, { headers, signal }).catch((error: unknown) => {
        throw new DownloadError(String(error), null);
      });
      if (!response.ok) throw new DownloadError(`${url} answered ${response.status}`, response.status);
      const uri = URL.createObjectURL(await response.blob());
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
    async shareFile(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
    },
    async deleteCachedFiles() {
      for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
      fileNamesByUri.clear();
    },
  };
}
