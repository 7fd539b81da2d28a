import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../../test/app/actions';
import { backgroundAppFor } from '../../test/app/appState';
import { launchSignedIn } from '../../test/app/launch';
import { openSettings } from '../../test/app/settings';
import { buildDraft } from '../../test/builders';

jest.mock('../screens/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Injected render error');
  },
}));

describe('a render error', () => {
  beforeEach(async () => {
    await launchSignedIn({ drafts: [buildDraft()] });
    // React logs each error that a boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await openSettings();
    errorSpy.mockRestore();
  });

  it('shows the recovery screen without the error’s text', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Injected/)).toBeNull();
  });

  it('returns to Home with the draft on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
    expect(getButton(/Ultramarinos Tajinaste/)).toBeOnTheScreen();
  });

  it('leaves the lock working', async () => {
    await backgroundAppFor(300_000);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('offers a sign-out', async () => {
    await pressButton('Sign out');

    expect(screen.getByText('Sign out of this store?')).toBeOnTheScreen();
  });
});
