import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl } from '../../../test/app/actions';
import { openMenuScreen } from '../../../test/app/catalog';
import { buildCategory } from '../../../test/builders';

function openCategories() {
  return openMenuScreen('Categories', {
    categories: [
      buildCategory({ name: 'Drinks' }),
      buildCategory({ id: 2, name: 'Wine', parentId: 1 }),
      buildCategory({ id: 3, name: 'Pantry' }),
    ],
  });
}

describe('a category', () => {
  it('is created inside another', async () => {
    const { store } = await openCategories();
    await pressButton('Add category');
    await fillField('Name', 'Red');
    await pressButton(/^Inside/);
    await pressControl('radio', 'Drinks › Wine');

    await pressButton('Save');

    expect(store.data.categories[3]).toMatchObject({ name: 'Red', parentId: 2 });
    expect(getButton(/^Red/)).toBeOnTheScreen();
  });

  it('is found by search, with its path', async () => {
    await openCategories();

    await fillField('Category name', 'wine');

    expect(getButton(/^Drinks › Wine/)).toBeOnTheScreen();
    expect(screen.queryByText('Pantry')).toBeNull();
  });

  it('asks before an unsaved move is discarded', async () => {
    await openCategories();
    await pressButton(/^Wine/);
    await pressButton('Inside: Drinks');
    await pressControl('radio', 'Pantry');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is renamed and moved', async () => {
    const { store } = await openCategories();
    await pressButton(/^Wine/);
    await fillField('Name', 'Wines');
    await pressButton('Inside: Drinks');
    await pressControl('radio', 'None (top level)');

    await pressButton('Save');

    expect(store.data.categories[1]).toMatchObject({ name: 'Wines', parentId: null });
  });

  it('cannot be moved into its own subtree', async () => {
    await openCategories();
    await pressButton(/^Drinks/);

    await pressButton(/^Inside/);

    expect(screen.getByRole('radio', { name: 'Pantry' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Drinks/ })).toBeNull();
  });

  it('is deleted when unused', async () => {
    await openCategories();
    await pressButton(/^Pantry/);

    await pressButton('Delete category');
    await pressButton('Delete');

    expect(screen.queryByText('Pantry')).toBeNull();
  });

  it('says why it is not deleted while in use', async () => {
    await openCategories();
    await pressButton(/^Drinks/);

    await pressButton('Delete category');
    await pressButton('Delete');

    expect(screen.getByText(/^Not deleted: a product, subcategory/)).toBeOnTheScreen();
  });
});
