import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import { storeCredentials, TEST_PIN } from '../../test/app/credentials';
import { createTestEnvironment } from '../../test/app/environment';
import { buildDraft } from '../../test/builders';
import { createAuthSession } from '../demo/authSessions';
import { listKeysWithPrefix } from '../services/device/storage';
import { createAuthController } from './authController';
import { readCredentials } from './credentials';
import { readPinRecord } from './pinRecord';
import { refreshSession } from './refreshSession';

describe('the auth controller', () => {
  let environment, controller;

  beforeEach(async () => {
    environment = createTestEnvironment();
    controller = createAuthController(environment.services);
    await storeCredentials(environment);
  });

  afterEach(() => controller.closeSession());

  it('removes the token, the PIN and every cache at sign-out', async () => {
    await controller.restoreSession();
    await controller.getState().session.syncCatalog();

    await controller.signOut('requested');

    expect(await environment.services.keychain.getItem('token')).toBeNull();
    expect(await environment.services.keychain.getItem('pin')).toBeNull();
    expect(await listKeysWithPrefix(environment.services.storage, 'cache:')).toEqual([]);
  });

  it.each([
    ['push', 'clearNotifications'],
    ['files', 'deleteCachedFiles'],
    ['pdfSharing', 'deleteSharedPdfs'],
    ['screenPrivacy', 'clearImageCache'],
  ])('calls %s.%s at sign-out', async (serviceName, functionName) => {
    const spy = jest.spyOn(environment.services[serviceName], functionName);
    await controller.restoreSession();

    await controller.signOut('requested');

    expect(spy).toHaveBeenCalledTimes(1);
  });

  it('signs out once for several simultaneous 401s', async () => {
    await controller.restoreSession();
    const { client } = controller.getState().session;
    const statuses: string[] = [];
    controller.subscribe(() => statuses.push(controller.getState().status));
    environment.store.data.authSessions = [];

    await Promise.allSettled([client.get('/orders'), client.get('/brands'), client.get('/settings')]);

    expect(statuses).toEqual(['signedOut']);
  });

  it('follows a role that the operator has changed', async () => {
    await controller.restoreSession();
    environment.store.data.accounts[0].role = 'shop_manager';

    await refreshSession(controller.getState().session);

    expect(controller.getState().session.connection.role).toBe('shop_manager');
    expect((await readCredentials(environment.services))?.connection.role).toBe('shop_manager');
  });

  it('starts signed out if a token has no PIN', async () => {
    await environment.services.keychain.removeItem('pin');

    await controller.restoreSession();

    expect(controller.getState().status).toBe('signedOut');
  });

  describe('killed while it compares a PIN', () => {
    async function interruptAttempt() {
      jest.spyOn(environment.services.crypto, 'hashText').mockReturnValue(new Promise(() => undefined));
      await controller.restoreSession();
      controller.getState().session.lock.verifyPin('0000');
      await waitForImmediate();
      controller.closeSession();
    }

    it('has already counted the attempt', async () => {
      await interruptAttempt();

      expect(await readPinRecord(environment.services.keychain)).toMatchObject({ failedAttemptCount: 1 });
    });

    it('starts signed out after the fifth attempt', async () => {
      for (let attempt = 0; attempt < 5; attempt += 1) await interruptAttempt();

      await controller.restoreSession();

      expect(controller.getState()).toEqual({ status: 'signedOut', lastSignOut: { reason: 'lockout' } });
    });
  });

  it('keeps the drafts at sign-out', async () => {
    await environment.storeDraft(buildDraft());
    await controller.restoreSession();

    await controller.signOut('requested');

    expect(await environment.readStoredDrafts()).toEqual([buildDraft()]);
  });

  it('starts signed out after a reinstall that left the token in the keychain', async () => {
    const { storage } = environment.services;
    await storage.multiRemove(await storage.getAllKeys());

    await controller.restoreSession();

    expect(controller.getState().status).toBe('signedOut');
  });

  it('does not sign out on a keychain error', async () => {
    const readSpy = jest
      .spyOn(environment.services.keychain, 'getItem')
      .mockRejectedValue(new Error('keychain is locked'));
    await controller.restoreSession();
    readSpy.mockRestore();

    await controller.restoreSession();

    expect(controller.getState().status).toBe('signedIn');
  });

  it('ignores a slow 401 for an old token after a new sign-in', async () => {
    await controller.restoreSession();
    let releaseRequest;
    environment.faults.addFault({
      path: '/settings',
      type: 'delay',
      until: new Promise((resolve) => (releaseRequest = resolve)),
    });
    const slowRequest = controller.getState().session.client.get('/settings');
    await waitForImmediate();
    await controller.signOut('requested');
    await controller.beginSignIn(DEV_STORE_URL, createAuthSession(environment.store.data, 1));
    await controller.completeSignIn({ pin: TEST_PIN, isBiometricsEnabled: false });

    releaseRequest();
    await expect(slowRequest).rejects.toThrow();
    await waitForImmediate();

    expect(controller.getState().status).toBe('signedIn');
  });
});
