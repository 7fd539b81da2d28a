import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, getButton, pressAndroidBackButton, pressButton } from '../../../test/app/actions';
import { openMenuScreen } from '../../../test/app/catalog';
import { launchSignedIn } from '../../../test/app/launch';
import { reviewDraft } from '../../../test/app/ordering';
import { buildDraft, buildDraftLine } from '../../../test/builders';

async function openSheet() {
  await openMenuScreen('Categories');
  await pressButton('Add category');
}

describe('a sheet', () => {
  beforeEach(openSheet);

  it('hides the screen under it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Add category' })).toBeNull();
  });

  it('hides the sheet under it from screen readers', async () => {
    await pressButton(/^Inside/);

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('exposes the screen again when it closes', async () => {
    await pressButton('Close');

    expect(getButton('Add category')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    it('closes only the top sheet', async () => {
      await openSheet();
      await pressButton(/^Inside/);

      await pressAndroidBackButton();

      expect(getButton('Save')).toBeOnTheScreen();
    });

    it('asks before it closes a sheet with typed text', async () => {
      await openSheet();
      await fillField('Name', 'Red');

      await pressAndroidBackButton();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('closes a dropdown and keeps its screen open', async () => {
      await launchSignedIn({ drafts: [buildDraft({ lines: [buildDraftLine()] })] });
      await reviewDraft();
      await pressButton(/^Delivery zone/);

      await pressAndroidBackButton();

      expect(screen.queryByRole('menuitem', { name: 'Balearic Islands' })).toBeNull();
      expect(getButton('Submit order')).toBeOnTheScreen();
    });
  });
}
