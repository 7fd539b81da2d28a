import type { AppServices } from '../AppServices';
import { DownloadError } from '../device/files';
import type { ApiClient } from './client';
import { ApiError, type ApiErrorCode } from './errors';
import { runWithIdleTimeout } from './idleTimeout';

export interface StoreFile {
  /** Under the store URL, with its query string. */
  path: string;
  fileName: string;
  mimeType: string;
  /** How long the store may take to send the first byte. */
  replyTimeoutMs?: number;
}

const ERROR_CODES: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  422: 'validation_failed',
};

function convertDownloadError(error: unknown): unknown {
  if (!(error instanceof DownloadError)) return error;
  const code = error.status === null ? 'no_connection' : (ERROR_CODES[error.status] ?? 'internal_error');
  return new ApiError(code, error.message);
}

/** Streams a file to the cache in native code, since axios would hold all of it in memory. Resolves to its URI. */
export function downloadStoreFile(
  { files, transport }: Pick<AppServices, 'files' | 'transport'>,
  { client, token }: { client: ApiClient; token: string },
  { path, fileName, replyTimeoutMs }: StoreFile,
  language: string,
): Promise<string> {
  return runWithIdleTimeout(client, ({ signal, restartTimer }) => {
    restartTimer(replyTimeoutMs);
    return files
      .downloadFile({
        url: transport.resolveUrl(client.getUri({ url: path })),
        headers: { Authorization: `Bearer ${token}`, 'Accept-Language': language },
        fileName,
        signal,
        onProgress: () => restartTimer(),
      })
      .catch((error: unknown) => Promise.reject(convertDownloadError(error)));
  });
}
