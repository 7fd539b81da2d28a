import type { ApiClient } from './client';
import type { Health, LoginRequest, LoginResponse, StaffProfile } from './schema';

export async function fetchHealth(client: ApiClient): Promise<Health> {
  return (await client.get<Health>('/health')).data;
}

export async function requestToken(client: ApiClient, request: LoginRequest): Promise<LoginResponse> {
  return (await client.post<LoginResponse>('/auth/login', request)).data;
}

export async function fetchProfile(client: ApiClient): Promise<StaffProfile> {
  return (await client.get<StaffProfile>('/auth/me')).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  await client.post('/auth/logout');
}
