import type { AxiosRequestConfig } from 'axios';
import type { LocalFile } from '../device/files';
import type { ApiClient } from './client';
import { runWithIdleTimeout } from './idleTimeout';

export interface FileUpload {
  file: LocalFile;
  /** `progress` goes from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Keep it across retries, so that a retry after a lost reply stores no duplicate. */
  idempotencyKey?: string;
}

interface UploadRequest extends FileUpload, Pick<AxiosRequestConfig, 'method' | 'params'> {
  /** The text parts of the form. */
  fields?: Record<string, string>;
  /** How long the store may take to answer after the last byte is sent. */
  replyTimeoutMs?: number;
}

/** Sends a multipart request. It has no overall time limit, and times out only when it stops making progress. */
export function uploadFile<T>(
  client: ApiClient,
  path: string,
  { file, fields = {}, onProgress, idempotencyKey, replyTimeoutMs, method = 'POST', params }: UploadRequest,
): Promise<T> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  // The DOM's type of FormData lacks React Native's { uri, name, type } parts.
  formData.append('file', file as unknown as Blob);

  return runWithIdleTimeout(client, async ({ signal, restartTimer }) => {
    const response = await client.request<T>({
      url: path,
      method,
      params,
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
      timeout: 0,
      signal,
      onUploadProgress({ progress = 0 }) {
        restartTimer(progress >= 1 ? replyTimeoutMs : undefined);
        onProgress?.(progress);
      },
    });
    return response.data;
  });
}
