import type { ApiClient } from './client';
import type { Dashboard } from './schema';

export async function fetchDashboard(client: ApiClient): Promise<Dashboard> {
  return (await client.get<Dashboard>('/dashboard')).data;
}
