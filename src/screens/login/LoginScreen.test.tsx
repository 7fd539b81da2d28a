import { screen } from '@testing-library/react-native';
import { DEV_STORE_URL } from '../../../dev/storeUrl';
import { fillField, getButton } from '../../../test/app/actions';
import { launchFreshInstall } from '../../../test/app/launch';
import { signIn, submitLogin } from '../../../test/app/login';

describe('Login', () => {
  it('acceptance check 1: a plain http URL shows an inline error and disables Sign in', async () => {
    await launchFreshInstall();

    await fillField('Store URL', 'http://shop.example.com');

    expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
    expect(getButton('Sign in')).toBeDisabled();
  });

  it('acceptance check 2: a customer account is refused and no data is loaded', async () => {
    const { faults } = await launchFreshInstall({ role: 'customer', email: 'ines@ladespensa.example' });

    await submitLogin({ username: 'ines@ladespensa.example' });

    expect(screen.getByText('Only administrators and store managers can use this app')).toBeOnTheScreen();
    expect(faults.requests.map(({ path }) => path)).toEqual(['/health', '/auth/login']);
  });

  it('opens Home after a sign-in', async () => {
    await launchFreshInstall();

    await signIn();

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it.each(['abcd efgh ijkl mnop', 'abcdefghijklmnop'])(
    'accepts the password pasted as "%s"',
    async (password) => {
      await launchFreshInstall({ applicationPassword: 'abcd efgh ijkl mnop' });

      await submitLogin({ password });

      expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
    },
  );

  it('keeps the token out of the general storage', async () => {
    const { services, store } = await launchFreshInstall();

    await signIn();

    const values = await Promise.all((await services.storage.getAllKeys()).map(services.storage.getItem));
    expect(values.join()).not.toContain(store.data.authSessions[0].token);
  });

  it('keeps the form after a wrong password', async () => {
    await launchFreshInstall();

    await submitLogin({ password: 'wrong' });

    expect(screen.getByText('The username or the application password is not correct.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Store URL')).toHaveDisplayValue(DEV_STORE_URL);
  });

  it('sends no password to a host without the plugin', async () => {
    const { faults } = await launchFreshInstall();
    faults.addFault({ type: 'rawResponse', status: 404, body: '<h1>Not Found</h1>', count: Infinity });

    await submitLogin();

    expect(screen.getByText('The companion plugin is not installed on this store')).toBeOnTheScreen();
    expect(faults.requests.map(({ path }) => path)).toEqual(['/health']);
  });

  it('says that there is no connection if the store does not answer', async () => {
    const { faults } = await launchFreshInstall();
    faults.addFault({ type: 'networkError' });

    await submitLogin();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });
});
