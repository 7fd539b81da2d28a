import { fireEvent, screen } from '@testing-library/react-native';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import { fillField, flushPendingWork, pressButton } from './actions';
import { TEST_PIN } from './credentials';

export const TEST_PASSWORD = 'abcdefghijklmnop';

export async function submitLogin({ username = 'marta.soler', password = TEST_PASSWORD } = {}) {
  await fillField('Store URL', DEV_STORE_URL);
  await fillField('Username', username);
  await fillField('Application password', password);
  await pressButton('Sign in');
}

export async function enterPin(pin: string) {
  await screen.findByLabelText('0');
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await flushPendingWork();
}

/** Enters a new PIN and repeats it. */
export async function choosePin(pin = TEST_PIN) {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
}

export function unlockApp() {
  return enterPin(TEST_PIN);
}

/** Goes from Login to Home. */
export async function signIn(login = {}) {
  await submitLogin(login);
  await choosePin();
}
