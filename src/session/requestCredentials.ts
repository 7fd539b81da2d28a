import type { Language } from '../locales/defineMessages';
import { fetchHealth, fetchProfile, requestToken, verifyCode } from '../services/api/auth';
import { type ApiClient, createApiClient } from '../services/api/client';
import { ApiError, hasErrorCode } from '../services/api/errors';
import type { LoginRequest, LoginResponse } from '../services/api/schema';
import type { AppServices } from '../services/AppServices';
import type { Credentials } from './credentials';

type SignInServices = Pick<AppServices, 'transport' | 'crypto'>;

/** What the user enters at Login. */
export interface LoginDetails extends LoginRequest {
  baseUrl: string;
}

/** A login that waits for its two-step code. It is held only in memory. */
export interface PendingLogin {
  details: LoginDetails;
  loginToken: string;
}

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

/** If the reply has `twoFactorRequired`, its token is good only for `verifyLogin`. */
export async function requestLogin(
  { transport }: SignInServices,
  { baseUrl, ...request }: LoginDetails,
  language: Language,
): Promise<LoginResponse> {
  const client = createApiClient({ baseUrl, transport });
  await verifyGranelServer(client);
  return requestToken(client, request, language);
}

export function verifyLogin(
  { transport }: SignInServices,
  { details, loginToken }: PendingLogin,
  code: string,
): Promise<LoginResponse> {
  return verifyCode(createApiClient({ baseUrl: details.baseUrl, transport, token: loginToken }), code);
}
