import { type AxiosInstance, type AxiosResponse, create } from 'axios';
import { ApiError, convertToApiError } from './errors';
import type { Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  transport: Pick<Transport, 'sendRequest'>;
  token?: string;
}

/** A captive portal answers 200 with a page of its own, which must not be taken for data. */
function rejectNonJsonResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status === 204 || (typeof response.data === 'object' && response.data !== null))
    return response;
  throw new ApiError(
    'unexpected_response',
    `${response.config.url} answered ${response.status} without a JSON body`,
  );
}

/** Creates the client of one store. Every failure rejects with an `ApiError`. */
export function createApiClient({ baseUrl, transport, token }: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    adapter: transport.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(rejectNonJsonResponse, (error) =>
    Promise.reject(convertToApiError(error)),
  );
  return client;
}
