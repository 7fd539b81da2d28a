import { parseEanInput } from '../../domain/barcodes';
import { priceOrder } from '../orderPricing';
import { getRecord } from '../records';
import { formatStoreDay } from '../time';
import { createSampleStoreData } from '.';

describe('createSampleStoreData', () => {
  const data = createSampleStoreData(new Date('2026-05-20T12:00:00Z'));

  it('gives every product a valid and distinct EAN', () => {
    const eans = data.products.flatMap(({ ean }) => parseEanInput(ean).value ?? []);

    expect(new Set(eans).size).toBe(data.products.length);
  });

  it('meets every brand minimum in every order', () => {
    const unmetBrands = data.orders
      .flatMap(
        (order) => priceOrder(data, getRecord(data.customers, order.customerId), order.lines).totals.brands,
      )
      .filter(({ missingCents }) => missingCents > 0);

    expect(unmetBrands).toEqual([]);
  });

  it('has no account with a password', () => {
    expect(data.accounts.map(({ applicationPassword }) => applicationPassword)).toEqual([null]);
  });

  it.each(['2026-05-19T22:00:30Z', '2026-05-20T06:00:00Z', '2026-05-20T21:59:00Z'])(
    'has four past orders on the store day at %s',
    (timestamp) => {
      const now = new Date(timestamp);

      const orderDates = createSampleStoreData(now).orders.map(({ createdAt }) => new Date(createdAt));

      expect(
        orderDates.filter((date) => date <= now && formatStoreDay(date, 'Europe/Madrid') === '2026-05-20'),
      ).toHaveLength(4);
    },
  );
});
