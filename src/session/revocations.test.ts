import { DEV_STORE_URL } from '../../dev/storeUrl';
import { TEST_PIN } from '../../test/app/credentials';
import { createTestEnvironment } from '../../test/app/environment';
import { createAuthSession } from '../demo/authSessions';
import { createAuthController } from './authController';

describe('token revocation', () => {
  let environment, controller;

  const getValidTokens = () => environment.store.data.authSessions.map(({ token }) => token);
  const getLogoutRequests = () => environment.faults.requests.filter(({ path }) => path === '/auth/logout');

  function beginSignIn() {
    return controller.beginSignIn(DEV_STORE_URL, createAuthSession(environment.store.data, 1));
  }

  async function signIn() {
    await beginSignIn();
    await controller.completeSignIn({ pin: TEST_PIN, isBiometricsEnabled: false });
  }

  async function signOut() {
    await controller.signOut('requested');
    await jest.advanceTimersByTimeAsync(0);
  }

  async function restartController() {
    controller?.closeSession();
    controller = createAuthController(environment.services);
    await controller.restoreSession();
    await jest.advanceTimersByTimeAsync(0);
  }

  async function reconnectNetwork() {
    environment.reconnectNetwork();
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    environment = createTestEnvironment();
    await restartController();
    await signIn();
  });

  afterEach(() => {
    controller.closeSession();
    jest.useRealTimers();
  });

  it('revokes the token at sign-out, and leaves the keychain empty', async () => {
    await signOut();

    expect(getValidTokens()).toEqual([]);
    expect(await environment.services.keychain.getAllKeys()).toEqual([]);
  });

  it('does not revoke the current token at a restart', async () => {
    await restartController();

    expect(getValidTokens()).toEqual(['token-1']);
  });

  it('keeps only the revocation token after an offline sign-out', async () => {
    environment.disconnectNetwork();

    await signOut();

    expect(await environment.services.keychain.getAllKeys()).toEqual(['revocations']);
    expect(await environment.services.storage.getAllKeys()).toEqual([]);
  });

  it('revokes as soon as the phone is online, even after a restart', async () => {
    environment.disconnectNetwork();
    await signOut();
    await restartController();

    await reconnectNetwork();

    expect(getValidTokens()).toEqual([]);
  });

  it('revokes several ended sign-ins, and not the current one', async () => {
    environment.faults.addFault({ path: '/auth/logout', type: 'networkError', count: Infinity });
    await signOut();
    await signIn();
    await signOut();
    await signIn();

    await reconnectNetwork();

    expect(getValidTokens()).toEqual(['token-3']);
  });

  it.each([
    ['a captive portal’s page', { type: 'rawResponse', status: 200, body: '<h1>Hotel Wi-Fi</h1>' }],
    ['a captive portal’s JSON', { type: 'rawResponse', status: 200, body: { captive: true } }],
    ['a proxy’s 401', { type: 'rawResponse', status: 401, body: 'Unauthorized' }],
    ['a busy store', { type: 'problem', status: 503, code: 'store_busy' }],
  ])('retries after %s', async (_, fault) => {
    environment.faults.addFault(fault);
    await signOut();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getLogoutRequests()).toHaveLength(2);
    expect(getValidTokens()).toEqual([]);
  });

  it('stops after the store’s own 401', async () => {
    environment.store.data.authSessions = [];
    await signOut();

    await jest.advanceTimersByTimeAsync(60_000);
    await restartController();

    expect(getLogoutRequests()).toHaveLength(1);
  });

  it('revokes and removes what a reinstall left in the keychain', async () => {
    const { storage, keychain } = environment.services;
    await storage.multiRemove(await storage.getAllKeys());

    await restartController();

    expect(getValidTokens()).toEqual([]);
    expect(await keychain.getAllKeys()).toEqual([]);
  });

  it('revokes the token of a sign-in that was killed during lock setup', async () => {
    await signOut();
    await beginSignIn();

    await restartController();

    expect(getValidTokens()).toEqual([]);
  });
});
