import type { ApiClient } from './client';
import { ApiError } from './errors';
import type { Health, LoginRequest, LoginResponse, StaffProfile } from './schema';

export async function fetchHealth(client: ApiClient): Promise<Health> {
  return (await client.get<Health>('/health')).data;
}

/** The store writes the mail with a two-step code in `language`. */
export async function requestToken(
  client: ApiClient,
  request: LoginRequest,
  language?: string,
): Promise<LoginResponse> {
  const headers = { 'Accept-Language': language };
  return (await client.post<LoginResponse>('/auth/login', request, { headers })).data;
}

export async function verifyCode(client: ApiClient, code: string): Promise<LoginResponse> {
  return (await client.post<LoginResponse>('/auth/verify', { code })).data;
}

export async function fetchProfile(client: ApiClient): Promise<StaffProfile> {
  return (await client.get<StaffProfile>('/auth/me')).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  const { status } = await client.post('/auth/logout');
  if (status !== 204)
    throw new ApiError('unexpected_response', `/auth/logout must answer 204, got ${status}`);
}
