import { fetchHealth, fetchProfile, requestToken } from '../services/api/auth';
import { type ApiClient, createApiClient } from '../services/api/client';
import { ApiError, hasErrorCode } from '../services/api/errors';
import type { LoginRequest } from '../services/api/schema';
import type { AppServices } from '../services/AppServices';
import type { Credentials } from './credentials';

type SignInServices = Pick<AppServices, 'transport' | 'crypto'>;

/** Runs before the password is sent, so that a mistyped address never receives it. */
async function verifyGranelServer(client: ApiClient): Promise<void> {
  const health = await fetchHealth(client).catch((error: unknown) => {
    if (hasErrorCode(error, 'no_connection')) throw error;
    return null;
  });
  if (health?.service !== 'granel') {
    throw new ApiError(
      'plugin_missing',
      `${client.defaults.baseURL}/health does not name the service "granel"`,
    );
  }
}

export async function buildCredentials(
  { transport, crypto }: SignInServices,
  baseUrl: string,
  token: string,
): Promise<Credentials> {
  const { id: userId, username, role } = await fetchProfile(createApiClient({ baseUrl, transport, token }));
  const connectedAt = new Date().toISOString();
  return {
    token,
    connection: { id: crypto.generateUuid(), baseUrl, userId, username, role, demo: false, connectedAt },
  };
}

export async function requestCredentials(
  services: SignInServices,
  baseUrl: string,
  request: LoginRequest,
): Promise<Credentials> {
  const client = createApiClient({ baseUrl, transport: services.transport });
  await verifyGranelServer(client);
  const { token } = await requestToken(client, request);
  return buildCredentials(services, baseUrl, token);
}
