import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePushGateway } from '../hooks/usePushGateway';
import { fetchPushMessagePage } from '../services/api/pushMessages';
import type { NewPushMessage, PushMessage } from '../services/api/schema';
import { useSession } from '../session/SessionProvider';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const PUSH_MESSAGES_KEY = ['push-messages'];

export function usePushMessagesQuery(): PagedQuery<PushMessage> {
  const { client } = useSession();
  return usePagedQuery({
    queryKey: PUSH_MESSAGES_KEY,
    fetchPage: (cursor) => fetchPushMessagePage(client, { cursor }),
  });
}

export function useSendPushMessageMutation(): UseMutationResult<PushMessage, Error, NewPushMessage> {
  const { queryClient } = useSession();
  const gateway = usePushGateway();
  return useMutation({
    mutationFn: (message) => gateway.send(message),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: PUSH_MESSAGES_KEY }),
  });
}
