import dayjs from 'dayjs';
import { parseDateInput, resolveDateRange } from './dateRange';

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

describe('parseDateInput', () => {
  it.each(['05/03/2025', ' 5-3-2025 ', '5.3.25', '2025-03-05'])('reads "%s" as 5 March', (text) => {
    expect(parseDateInput(text)).toBe('2025-03-05');
  });

  it.each(['', '31/02/2025', '03/25/2025', '5/3'])('refuses "%s"', (text) => {
    expect(parseDateInput(text)).toBeUndefined();
  });
});
