import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../services/api/client';
import { useSession } from '../session/SessionProvider';
import { useAdminMutation } from './adminAccess';

/** A write to the settings, brands, categories or rates, which then fetches them again. */
export function useReferenceMutation<TData, TVariables = void>(
  sendWrite: (client: ApiClient, variables: TVariables) => Promise<TData>,
): UseMutationResult<TData, Error, TVariables> {
  const session = useSession();
  return useAdminMutation({
    mutationFn: (variables: TVariables) => sendWrite(session.client, variables),
    // The write is stored even if this sync fails, and the next sync brings it.
    onSuccess: () => session.syncReferenceData().catch(() => undefined),
  });
}
