import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchOrder, fetchOrderPage, type OrderFilter, updateOrderStatus } from '../services/api/orders';
import type { Order, OrderStatus, OrderSummary } from '../services/api/schema';
import type { Session } from '../session/openSession';
import { refreshSession } from '../session/refreshSession';
import { useSession } from '../session/SessionProvider';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const orderKeys = {
  list: (filter: OrderFilter) => ['orders', 'list', filter],
  detail: (orderId: number) => ['orders', 'detail', orderId],
};

/** Shows `order` at once, and fetches what it affects: lists, counts, stock and the customer's last order. */
export function applyOrderChange(session: Session, order: Order): void {
  session.queryClient.setQueryData(orderKeys.detail(order.id), order);
  void refreshSession(session);
}

export function useOrdersQuery(filter: OrderFilter): PagedQuery<OrderSummary> {
  const { client } = useSession();
  return usePagedQuery({
    queryKey: orderKeys.list(filter),
    fetchPage: (cursor) => fetchOrderPage(client, { ...filter, cursor }),
    isTransient: filter.search !== undefined,
  });
}

export function useOrderQuery(orderId: number): UseQueryResult<Order> {
  const { client } = useSession();
  return useQuery({ queryKey: orderKeys.detail(orderId), queryFn: () => fetchOrder(client, orderId) });
}

export function useOrderStatusMutation(orderId: number): UseMutationResult<Order, Error, OrderStatus> {
  const session = useSession();
  return useMutation({
    mutationFn: (status) => updateOrderStatus(session.client, orderId, status),
    onSuccess: (order) => applyOrderChange(session, order),
  });
}
