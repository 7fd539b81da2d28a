import { DEV_STORE_URL } from '../../dev/storeUrl';
import { fillField, pressButton } from './actions';

export const TEST_PASSWORD = 'abcdefghijklmnop';

export async function submitLogin({ username = 'marta.soler', password = TEST_PASSWORD } = {}) {
  await fillField('Store URL', DEV_STORE_URL);
  await fillField('Username', username);
  await fillField('Application password', password);
  await pressButton('Sign in');
}

/** Goes from Login to Home. */
export async function signIn(login = {}) {
  await submitLogin(login);
}
