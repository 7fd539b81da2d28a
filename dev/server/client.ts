import { getAdapter } from 'axios';
import { requestToken } from '../../src/services/api/auth';
import { type ApiClient, createApiClient } from '../../src/services/api/client';
import type { LoginRequest } from '../../src/services/api/schema';
import type { Transport } from '../../src/services/api/transport';

/** Ignores the `HTTP_PROXY` variables, because the server is on loopback. */
export const NODE_TRANSPORT: Transport = {
  sendRequest: (config) => getAdapter('http')({ ...config, proxy: false }),
  resolveUrl: (url) => url,
};

export function createServerClient(serverUrl: string, token?: string): ApiClient {
  return createApiClient({ baseUrl: serverUrl, transport: NODE_TRANSPORT, token });
}

export async function createSignedInClient(serverUrl: string, credentials: LoginRequest): Promise<ApiClient> {
  const { token } = await requestToken(createServerClient(serverUrl), credentials);
  return createServerClient(serverUrl, token);
}
