import { findPlacedOrders } from '../store/drafts/submission';
import type { Session } from './openSession';

/** Brings every local copy up to date. It never rejects: each list shows its own failure. */
export async function refreshSession(session: Session): Promise<void> {
  await Promise.allSettled([
    findPlacedOrders(session),
    session.syncCatalog(),
    session.queryClient.invalidateQueries(),
    session.syncRole(),
  ]);
}
