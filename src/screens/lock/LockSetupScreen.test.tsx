import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../../../test/app/actions';
import { backgroundAppFor } from '../../../test/app/appState';
import { launchFreshInstall, relaunchApp } from '../../../test/app/launch';
import { choosePin, enterPin, submitLogin } from '../../../test/app/login';

describe('lock setup', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchFreshInstall();
    await submitLogin();
  });

  it('needs at least four digits', async () => {
    await enterPin('258');

    expect(getButton('Continue')).toBeDisabled();
  });

  it('takes at most six digits', async () => {
    await enterPin('2580147');

    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  it.each(['0042', '90210', '258014'])('sets the PIN %s for the next launch', async (pin) => {
    await choosePin(pin);
    await relaunchApp(environment);

    await enterPin(pin);

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it('starts again if the repeated PIN differs', async () => {
    await enterPin('2580');
    await pressButton('Continue');
    await enterPin('2581');

    expect(screen.getByText('The two PINs did not match. Choose your PIN again.')).toBeOnTheScreen();
  });

  it('does not open the store if the keychain refuses the write', async () => {
    jest.spyOn(environment.services.keychain, 'setItem').mockRejectedValue(new Error('keychain is locked'));

    await choosePin();

    expect(screen.getByText('This device could not save your PIN. Try again.')).toBeOnTheScreen();
  });

  it('leads to Login after a kill', async () => {
    await relaunchApp(environment);

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('signs out after 5 minutes in the background', async () => {
    await backgroundAppFor(300_000);

    expect(screen.getByText('The lock was not set up in time, so you were signed out')).toBeOnTheScreen();
  });

  it('revokes the token on Back', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('marta.soler');
    expect(environment.store.data.authSessions).toEqual([]);
  });
});
