import { CanceledError } from 'axios';
import { createApiClient } from './client';
import { uploadFile } from './upload';

const FILE = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** Starts an upload to a store that never answers. */
async function startUpload({ replyTimeoutMs = undefined, clientSignal = undefined } = {}) {
  const sendRequest = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new CanceledError()))),
  );
  const client = createApiClient({ baseUrl: 'https://shop.example', transport: { sendRequest } });
  client.defaults.signal = clientSignal;
  const result = uploadFile(client, '/upload', { file: FILE, replyTimeoutMs }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { request: sendRequest.mock.calls[0][0], result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploadFile', () => {
  it('continues past 15 s while it makes progress', async () => {
    const { request } = await startUpload();

    for (const progress of [0.2, 0.4, 0.6]) {
      await jest.advanceTimersByTimeAsync(14_000);
      request.onUploadProgress({ progress });
    }

    expect(request).toMatchObject({ timeout: 0, signal: { aborted: false } });
  });

  it('fails with no_connection after 15 s without progress', async () => {
    const { result } = await startUpload();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ code: 'no_connection' });
  });

  it('waits replyTimeoutMs for the reply once the file is sent', async () => {
    const { request } = await startUpload({ replyTimeoutMs: 120_000 });

    request.onUploadProgress({ progress: 1 });
    await jest.advanceTimersByTimeAsync(119_000);

    expect(request.signal.aborted).toBe(false);
  });

  it('is cancelled when the session closes', async () => {
    const sessionController = new AbortController();
    const { request } = await startUpload({ clientSignal: sessionController.signal });

    sessionController.abort();

    expect(request.signal.aborted).toBe(true);
  });
});
