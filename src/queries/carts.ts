import { fetchCartPage } from '../services/api/carts';
import type { AbandonedCart } from '../services/api/schema';
import { useSession } from '../session/SessionProvider';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useCartsQuery(): PagedQuery<AbandonedCart> {
  const { client } = useSession();
  return usePagedQuery({
    queryKey: ['carts', 'list'],
    fetchPage: (cursor) => fetchCartPage(client, { cursor }),
  });
}
