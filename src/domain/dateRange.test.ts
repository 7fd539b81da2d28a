import dayjs from 'dayjs';
import { resolveDateRange } from './dateRange';

describe('resolveDateRange', () => {
  it('gives the whole previous month', () => {
    expect(resolveDateRange({ unit: 'month', offset: 1 }, dayjs('2024-03-31'))).toEqual({
      from: '2024-02-01',
      to: '2024-02-29',
    });
  });

  it('gives the previous quarter across the new year', () => {
    expect(resolveDateRange({ unit: 'quarter', offset: 1 }, dayjs('2025-01-15'))).toEqual({
      from: '2024-10-01',
      to: '2024-12-31',
    });
  });
});
