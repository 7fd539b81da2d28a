import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useMutationState,
} from '@tanstack/react-query';
import { hasErrorCode } from '../services/api/errors';
import { useSession } from '../session/SessionProvider';

/** A write that may need the administrator role. It stays in the mutation cache, where `useIsAdmin` finds a 403. */
export function useAdminMutation<TData, TVariables>(
  options: UseMutationOptions<TData, Error, TVariables>,
): UseMutationResult<TData, Error, TVariables> {
  return useMutation({ ...options, gcTime: Infinity });
}

/** False for a manager, and after any 403, since an account can lose its role while it is signed in. */
export function useIsAdmin(): boolean {
  const { role } = useSession().connection;
  const refusedMutationIds = useMutationState({
    filters: { predicate: ({ state }) => hasErrorCode(state.error, 'forbidden') },
    select: ({ mutationId }) => mutationId,
  });
  return role === 'admin' && refusedMutationIds.length === 0;
}
