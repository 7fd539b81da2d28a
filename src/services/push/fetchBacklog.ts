import { fetchNotificationPage, fetchNotificationSummary } from '../api/notifications';
import type { Notification } from '../api/schema';
import type { PushContext } from './PushGateway';

const PAGE_SIZE = 200;

interface Backlog {
  /** Oldest first. */
  notifications: Notification[];
  cursor: number;
}

/** The HTTP equivalent of the stream's backlog. An `afterId` of null starts from now. */
export async function fetchBacklog(
  { client, language }: PushContext,
  afterId: number | null,
): Promise<Backlog> {
  if (afterId === null) return { notifications: [], cursor: (await fetchNotificationSummary(client)).lastId };

  const notifications: Notification[] = [];
  let cursor = afterId;
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await fetchNotificationPage(client, language, { after_id: cursor, limit: PAGE_SIZE });
    notifications.push(...page.items);
    cursor = page.items.at(-1)?.id ?? cursor;
    hasNextPage = page.nextCursor !== null;
  }
  return { notifications, cursor };
}
