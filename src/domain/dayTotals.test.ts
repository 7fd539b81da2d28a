import { buildOrder } from '../../test/builders';
import { calculateDayTotals } from './dayTotals';

const ORDERS = [
  buildOrder({ id: 3, total: '0.10', createdAt: '2027-05-20T12:30:00.000000Z' }),
  buildOrder({ id: 2, total: '0.20', createdAt: '2027-05-20T12:00:00.000000Z' }),
  buildOrder({ id: 1, total: '5.00', createdAt: '2027-05-19T12:00:00.000000Z' }),
];

describe('calculateDayTotals', () => {
  it('sums each day under the id of its first order', () => {
    expect([...calculateDayTotals(ORDERS, false)]).toEqual([
      [3, { orderCount: 2, totalCents: 30, isComplete: true }],
      [1, { orderCount: 1, totalCents: 500, isComplete: true }],
    ]);
  });

  it('does not count a cancelled order', () => {
    const totals = calculateDayTotals([buildOrder({ status: 'cancelled' })], false);

    expect(totals.get(1)).toMatchObject({ orderCount: 0, totalCents: 0 });
  });

  it('marks only the last day as incomplete if a page follows', () => {
    const totals = [...calculateDayTotals(ORDERS, true).values()];

    expect(totals.map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });
});
