import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocale } from '../locales/LocaleProvider';
import {
  fetchNotificationPage,
  fetchNotificationSummary,
  markNotificationsRead,
} from '../services/api/notifications';
import type {
  MarkReadRequest,
  Notification,
  NotificationKind,
  NotificationSummary,
} from '../services/api/schema';
import { useSession } from '../session/SessionProvider';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const notificationKeys = {
  all: ['notifications'],
  list: (language: string, kind?: NotificationKind) => ['notifications', 'list', { language, kind }],
  summary: ['notifications', 'summary'],
};

export function useNotificationsQuery(kind?: NotificationKind): PagedQuery<Notification> {
  const { client } = useSession();
  const { language } = useLocale();
  return usePagedQuery({
    queryKey: notificationKeys.list(language, kind),
    fetchPage: (cursor) => fetchNotificationPage(client, language, { kind, cursor }),
  });
}

export function useNotificationSummaryQuery(): UseQueryResult<NotificationSummary> {
  const { client } = useSession();
  return useQuery({ queryKey: notificationKeys.summary, queryFn: () => fetchNotificationSummary(client) });
}

export function useMarkReadMutation(): UseMutationResult<void, Error, MarkReadRequest> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (request) => markNotificationsRead(client, request),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}
