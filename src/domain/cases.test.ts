import { splitIntoCases } from './cases';

describe('splitIntoCases', () => {
  it.each([
    [24, 2, 0],
    [27, 2, 3],
    [5, 0, 5],
  ])('splits %i units into %i cases of 12 and %i loose units', (qty, caseCount, looseUnitCount) => {
    expect(splitIntoCases(qty, 12)).toEqual({ caseCount, looseUnitCount });
  });
});
