import * as fc from 'fast-check';
import { createReplica, findRecord, mergeRecords } from './replica';

function buildRecord(id, searchText, day = 1) {
  return { id, searchText, updatedAt: `2025-01-0${day}T00:00:00.000000Z` };
}

describe('mergeRecords', () => {
  const replica = mergeRecords(createReplica(10), [buildRecord(1, 'oil', 2), buildRecord(25, 'honey', 2)]);

  it('sorts by search text, then by id', () => {
    const { sortedRecords } = mergeRecords(replica, [buildRecord(7, 'honey'), buildRecord(2, 'wine')]);

    expect(sortedRecords.map(({ id }) => id)).toEqual([7, 25, 1, 2]);
  });

  it('replaces a record with its newer version', () => {
    const { sortedRecords } = mergeRecords(replica, [buildRecord(1, 'almonds', 3)]);

    expect(sortedRecords.map(({ searchText }) => searchText)).toEqual(['almonds', 'honey']);
  });

  it('returns the same replica for an older version', () => {
    expect(mergeRecords(replica, [buildRecord(1, 'almonds', 1)])).toBe(replica);
  });

  it('does not mutate its input', () => {
    mergeRecords(replica, [buildRecord(1, 'almonds', 3)]);

    expect(findRecord(replica, 1).searchText).toBe('oil');
  });

  it('replaces only the chunks that change', () => {
    const { chunks } = mergeRecords(replica, [buildRecord(2, 'wine')]);

    expect(chunks[0]).not.toBe(replica.chunks[0]);
    expect(chunks[2]).toBe(replica.chunks[2]);
  });
});

describe('replica properties', () => {
  const recordArbitrary = fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 9 }))
    .map(([id, day]) => buildRecord(id, `name ${(id * day) % 7}`, day));
  const pagesArbitrary = fc.array(fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id }));

  function mergePages(pages) {
    return pages.reduce((replica, page) => mergeRecords(replica, page), createReplica(4));
  }

  it('does not depend on the order in which pages arrive', () => {
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        expect(mergePages([...pages].reverse())).toEqual(mergePages(pages));
      }),
      { seed: 1 },
    );
  });

  it('is restored from its serialized chunks', () => {
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        const replica = mergePages(pages);
        expect(createReplica(4, JSON.parse(JSON.stringify(replica.chunks)))).toEqual(replica);
      }),
      { seed: 1 },
    );
  });
});
