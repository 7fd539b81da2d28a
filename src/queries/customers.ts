import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { applyZoneChange, type ZoneChange } from '../domain/allowedZones';
import {
  activateCustomer,
  createCustomer,
  deleteDiscount,
  type DiscountTarget,
  setDiscount,
  updateCustomer,
} from '../services/api/customers';
import { ApiError } from '../services/api/errors';
import type { Customer, CustomerPatch, NewCustomer } from '../services/api/schema';
import type { Session } from '../session/openSession';
import { useSession } from '../session/SessionProvider';
import { selectCustomer } from '../store/catalog/selectors';
import { mergeCustomers } from '../store/catalog/slice';

const customerKeys = {
  sync: (customerId: number) => ['customers', 'sync', customerId],
  zoneChange: (customerId: number) => ['customers', 'zoneChange', customerId],
};

/** Updates the replica, which also reprices the customer's drafts. */
function storeCustomer({ store }: Session, customer: Customer): void {
  store.dispatch(mergeCustomers([customer]));
}

/** Syncs the replica, and fails with `not_found` if it still lacks the customer. */
export function useCustomerSyncQuery(customerId: number): UseQueryResult<Customer> {
  const session = useSession();
  return useQuery({
    queryKey: customerKeys.sync(customerId),
    async queryFn() {
      await session.syncCustomers();
      const customer = selectCustomer(session.store.getState(), customerId);
      if (!customer) throw new ApiError('not_found', `The store has no customer with id ${customerId}`);
      return customer;
    },
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useCreateCustomerMutation(): UseMutationResult<Customer, Error, NewCustomer> {
  const session = useSession();
  return useMutation({
    mutationFn: (request) => createCustomer(session.client, request),
    onSuccess: (customer) => storeCustomer(session, customer),
  });
}

export function useUpdateCustomerMutation(
  customerId: number,
): UseMutationResult<Customer, Error, CustomerPatch> {
  const session = useSession();
  return useMutation({
    mutationFn: (patch) => updateCustomer(session.client, customerId, patch),
    onSuccess: (customer) => storeCustomer(session, customer),
  });
}

export function useActivateCustomerMutation(customerId: number): UseMutationResult<Customer, Error, void> {
  const session = useSession();
  return useMutation({
    mutationFn: () => activateCustomer(session.client, customerId),
    onSuccess(customer) {
      storeCustomer(session, customer);
      void session.queryClient.invalidateQueries({ queryKey: ['dashboard'] });
    },
  });
}

/** The API replaces the whole list, so the changes run in sequence, each on the store's current list. */
export function useZoneChangeMutation(customerId: number): UseMutationResult<Customer, Error, ZoneChange> {
  const session = useSession();
  return useMutation({
    mutationKey: customerKeys.zoneChange(customerId),
    scope: { id: customerKeys.zoneChange(customerId).join() },
    async mutationFn(change) {
      await session.syncCustomers();
      const savedZones = selectCustomer(session.store.getState(), customerId)?.allowedZones ?? [];
      return updateCustomer(session.client, customerId, {
        allowedZones: applyZoneChange(savedZones, change),
      });
    },
    onSuccess: (customer) => storeCustomer(session, customer),
  });
}

/** Returns the changes that the store has not answered yet, oldest first. */
export function usePendingZoneChanges(customerId: number): ZoneChange[] {
  return useMutationState({
    filters: { mutationKey: customerKeys.zoneChange(customerId), status: 'pending' },
    select: ({ state }) => state.variables as ZoneChange,
  });
}

/** The variable is the new percentage, or null to remove the discount. */
export function useDiscountMutation(target: DiscountTarget): UseMutationResult<void, Error, string | null> {
  const session = useSession();
  return useMutation({
    async mutationFn(percent) {
      if (percent !== null) return storeCustomer(session, await setDiscount(session.client, target, percent));
      await deleteDiscount(session.client, target);
      // The discount is removed even if this sync fails, and the next sync brings the change.
      await session.syncCustomers().catch(() => undefined);
    },
  });
}
