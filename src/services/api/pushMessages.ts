import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { NewPushMessage, PushMessage } from './schema';

export function fetchPushMessagePage(client: ApiClient, params: PageParams): Promise<Page<PushMessage>> {
  return fetchPage(client, '/push-messages', params);
}

export async function createPushMessage(client: ApiClient, message: NewPushMessage): Promise<PushMessage> {
  return (await client.post<PushMessage>('/push-messages', message)).data;
}
