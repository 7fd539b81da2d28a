import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';
import { getButton, pressButton, runExternalEvent } from '../../../test/app/actions';
import { backgroundAppFor, setAppState } from '../../../test/app/appState';
import { storeCredentials } from '../../../test/app/credentials';
import { createTestEnvironment } from '../../../test/app/environment';
import { relaunchApp, renderApp } from '../../../test/app/launch';
import { enterPin, unlockApp } from '../../../test/app/login';
import { openSettings } from '../../../test/app/settings';
import { showToast } from '../../components/overlays/toast';

const MINUTE_MS = 60_000;

let environment;

beforeEach(async () => {
  environment = createTestEnvironment();
  await storeCredentials(environment);
  await renderApp(environment);
});

async function enterWrongPins(count: number) {
  for (let attempt = 0; attempt < count; attempt += 1) await enterPin('1111');
}

describe('the lock at launch', () => {
  it('hides the store from screen readers', () => {
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText(/Marta|Almacenes Soler/)).toBeNull();
  });

  it('announces a toast only after the PIN', async () => {
    await runExternalEvent(() => showToast({ title: 'Draft for Casa Quintela' }));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Draft for Casa Quintela');

    await unlockApp();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Draft for Casa Quintela');
  });

  it('opens with the PIN, after a digit is corrected', async () => {
    await enterPin('259');
    await pressButton('Delete last digit');
    await enterPin('80');

    expect(screen.getByText('Hello, Marta')).toBeVisible();
  });

  it('says how many tries are left', async () => {
    await enterWrongPins(2);

    expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
  });

  it('signs out after four wrong PINs, a restart and one more', async () => {
    await enterWrongPins(4);
    await relaunchApp(environment);

    await enterWrongPins(1);

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('accepts the PIN on the fifth try, and restores all tries', async () => {
    await enterWrongPins(4);
    await unlockApp();
    await relaunchApp(environment);

    await enterWrongPins(1);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it.each(['getItem', 'setItem'])(
    'neither opens nor signs out while keychain.%s fails',
    async (functionName) => {
      jest
        .spyOn(environment.services.keychain, functionName)
        .mockRejectedValue(new Error('keychain is locked'));

      await enterWrongPins(5);
      await unlockApp();

      expect(screen.getByText('This device could not check your PIN. Try again.')).toBeOnTheScreen();
    },
  );

  it('signs out for a forgotten PIN, to a Login that names neither the store nor the user', async () => {
    await pressButton('Forgot your PIN?');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Store URL')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('');
  });

  it('stays locked if that sign-out is cancelled', async () => {
    await pressButton('Forgot your PIN?');
    await pressButton('Cancel');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('the lock after the background', () => {
  beforeEach(() => unlockApp());

  it('acceptance check 11: locks after 5 minutes, and five wrong PINs sign out', async () => {
    await backgroundAppFor(5 * MINUTE_MS + 1);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();

    await enterWrongPins(5);

    expect(screen.getByText('Too many wrong PINs, so you were signed out')).toBeOnTheScreen();
    expect(await environment.services.keychain.getAllKeys()).toEqual([]);
    expect(environment.store.data.authSessions).toEqual([]);
  });

  it('does not add up two absences of 4 minutes', async () => {
    await backgroundAppFor(4 * MINUTE_MS);
    await backgroundAppFor(4 * MINUTE_MS);

    expect(screen.getByText('Hello, Marta')).toBeVisible();
  });

  it('locks if the clock was set back', async () => {
    await setAppState('background');
    jest.setSystemTime(Date.now() - MINUTE_MS);
    await setAppState('active');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('leaves no store data for the app switcher or for the first frame of the return', async () => {
    await setAppState('background');

    expect(environment.services.screenPrivacy.isSwitcherProtected()).toBe(true);
    expect(screen.getByText('Hello, Marta', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('returns to the same screen with the typed text', async () => {
    await pressButton('New order');
    fireEvent.changeText(screen.getByRole('searchbox'), 'tajin');
    await backgroundAppFor(6 * MINUTE_MS);

    await unlockApp();

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('tajin');
  });

  it('covers an open dialog', async () => {
    await openSettings();
    await pressButton('Sign out');

    await backgroundAppFor(6 * MINUTE_MS);

    expect(screen.getByText('Sign out of this store?', { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  it('dismisses the keyboard', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await backgroundAppFor(6 * MINUTE_MS);

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('keeps the Android back button from the screen beneath', async () => {
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await openSettings();
    await backgroundAppFor(6 * MINUTE_MS);

    await runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await unlockApp();

    expect(getButton('Change PIN')).toBeOnTheScreen();
  });
});
