import { buildCategory } from '../../test/builders';
import { flattenCategoryTree, formatCategoryPath } from './categoryTree';

describe('flattenCategoryTree', () => {
  it('lists each category after its parent, with its path', () => {
    const nodes = flattenCategoryTree([
      buildCategory({ id: 1, name: 'Drinks' }),
      buildCategory({ id: 2, name: 'Pantry' }),
      buildCategory({ id: 3, name: 'Red', parentId: 4 }),
      buildCategory({ id: 4, name: 'Wine', parentId: 1 }),
    ]);

    expect(nodes.map(formatCategoryPath)).toEqual([
      'Drinks',
      'Drinks › Wine',
      'Drinks › Wine › Red',
      'Pantry',
    ]);
  });
});
