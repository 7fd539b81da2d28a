import { screen } from '@testing-library/react-native';
import { advanceClock, fillField, pressButton } from '../../../test/app/actions';
import { launchFreshInstall } from '../../../test/app/launch';
import { choosePin, submitLogin, TEST_PASSWORD } from '../../../test/app/login';

const MAIL_UNAVAILABLE_FAULT = {
  path: '/auth/login',
  type: 'problem',
  status: 503,
  code: 'mail_unavailable',
};

function enterCode(text: string) {
  return fillField('Verification code', text);
}

describe('two-step sign-in', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchFreshInstall({ twoFactorCode: '042817' });
    await submitLogin();
  });

  it('leads to Home after the code and lock setup', async () => {
    await enterCode('042817');
    await choosePin();

    expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  });

  it('neither uses nor stores the login token before the code', async () => {
    expect(environment.faults.requests.map(({ path }) => path)).toEqual(['/health', '/auth/login']);
    expect(await environment.services.keychain.getAllKeys()).toEqual([]);
  });

  it('asks for the mail in the user’s language', () => {
    expect(environment.faults.requests[1].headers['accept-language']).toBe('en');
  });

  it.each(['042 817', ' 042817\n', '042-817', '99042817'])('accepts the pasted text %j', async (text) => {
    await enterCode(text);

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('shows a wrong code inline and keeps it', async () => {
    await enterCode('042818');

    expect(screen.getByText('That code is not correct. Check the latest email.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('042818');
  });

  it('starts a new code when a digit is typed after a wrong one', async () => {
    await enterCode('042818');

    await enterCode('0428180');

    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('0');
  });

  it('can send the same code again after a network error', async () => {
    environment.faults.addFault({ type: 'networkError' });
    await enterCode('042817');
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

    await pressButton('Verify');

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('says to wait after five wrong codes', async () => {
    for (const digit of '12345') await enterCode(digit.repeat(6));

    await enterCode('042817');

    expect(screen.getByText('Too many attempts. Wait a few minutes and try again.')).toBeOnTheScreen();
  });

  it('says that the code has expired after 10 minutes', async () => {
    await enterCode('111111');

    await advanceClock(600_000);

    expect(screen.getByText('This code has expired')).toBeOnTheScreen();
  });

  it('offers a new code when the store finds the first one expired', async () => {
    jest.setSystemTime(Date.now() + 660_000);
    await enterCode('042817');
    expect(screen.getByText('This code has expired')).toBeOnTheScreen();

    environment.store.data.accounts[0].twoFactorCode = '550193';
    await pressButton('Send a new code');
    await enterCode('550193');

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('says so if a new code cannot be mailed', async () => {
    environment.faults.addFault(MAIL_UNAVAILABLE_FAULT);

    await pressButton('Send a new code');

    expect(screen.getByText(/^The store could not email your code/)).toBeOnTheScreen();
  });

  it('goes back to the filled form', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('marta.soler');
    expect(screen.getByLabelText('Application password')).toHaveDisplayValue(TEST_PASSWORD);
  });
});
