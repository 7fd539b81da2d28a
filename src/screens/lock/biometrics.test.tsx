import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork, pressButton } from '../../../test/app/actions';
import { backgroundAppFor } from '../../../test/app/appState';
import { TEST_PIN } from '../../../test/app/credentials';
import { launchFreshInstall, relaunchApp } from '../../../test/app/launch';
import { choosePin, enterPin, submitLogin } from '../../../test/app/login';
import { openSettings } from '../../../test/app/settings';

let environment, biometrics;

beforeEach(async () => {
  environment = await launchFreshInstall();
  biometrics = environment.services.biometrics;
  biometrics.enrolledType = 'faceId';
  await submitLogin();
  await choosePin();
});

async function setBiometricsSwitch(isEnabled: boolean) {
  await openSettings();
  fireEvent(screen.getByLabelText('Unlock with Face ID'), 'valueChange', isEnabled);
  await flushPendingWork();
}

describe('biometrics that were accepted at setup', () => {
  beforeEach(() => pressButton('Use Face ID'));

  it('unlock the app at launch', async () => {
    await relaunchApp(environment);

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it('leave the app locked for someone else, and prompt only once', async () => {
    Object.assign(biometrics, { isUserRecognized: false, promptCount: 0 });

    await relaunchApp(environment);
    await backgroundAppFor(1_000);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(biometrics.promptCount).toBe(1);
  });

  it('can be tried again from the keypad', async () => {
    biometrics.isUserRecognized = false;
    await relaunchApp(environment);
    biometrics.isUserRecognized = true;

    await pressButton('Unlock with Face ID');

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it('do not unlock on a keychain error', async () => {
    jest.spyOn(environment.services.keychain, 'getItem').mockRejectedValue(new Error('keychain is locked'));

    await backgroundAppFor(300_000);

    expect(screen.getByText('That did not work. Use your PIN.')).toBeOnTheScreen();
  });

  it('can be switched off in Settings', async () => {
    await setBiometricsSwitch(false);

    await relaunchApp(environment);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('biometrics that were declined at setup', () => {
  beforeEach(() => pressButton('Not now'));

  it('can be switched on in Settings with the PIN', async () => {
    await setBiometricsSwitch(true);
    await enterPin(TEST_PIN);

    await relaunchApp(environment);

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it('stay off after a wrong PIN in Settings', async () => {
    await setBiometricsSwitch(true);
    await enterPin('1111');

    await relaunchApp(environment);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});
