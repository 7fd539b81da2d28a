import dayjs from 'dayjs';
import type { OrderSummary } from '../services/api/schema';
import { parseDecimal } from './money';

export interface DayTotals {
  orderCount: number;
  totalCents: number;
  /** False if the next page may hold more orders of this day. */
  isComplete: boolean;
}

/** Sums `orders`, which are sorted by time, under the id of each day's first order. A cancelled one adds nothing. */
export function calculateDayTotals(
  orders: readonly Pick<OrderSummary, 'id' | 'createdAt' | 'status' | 'total'>[],
  hasNextPage: boolean,
): Map<number, DayTotals> {
  const totalsByOrderId = new Map<number, DayTotals>();
  let totals: DayTotals | undefined;
  let currentDayMs: number | undefined;

  for (const { id, createdAt, status, total } of orders) {
    const dayMs = dayjs(createdAt).startOf('day').valueOf();
    if (!totals || dayMs !== currentDayMs) {
      currentDayMs = dayMs;
      totals = { orderCount: 0, totalCents: 0, isComplete: true };
      totalsByOrderId.set(id, totals);
    }
    if (status === 'cancelled') continue;
    totals.orderCount += 1;
    totals.totalCents += parseDecimal(total);
  }
  if (totals && hasNextPage) totals.isComplete = false;
  return totalsByOrderId;
}
