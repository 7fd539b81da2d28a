import type { ApiClient } from './client';
import type { StoreSettings, StoreSettingsPatch } from './schema';

export async function fetchSettings(client: ApiClient): Promise<StoreSettings> {
  return (await client.get<StoreSettings>('/settings')).data;
}

export async function updateSettings(client: ApiClient, patch: StoreSettingsPatch): Promise<StoreSettings> {
  return (await client.patch<StoreSettings>('/settings', patch)).data;
}
