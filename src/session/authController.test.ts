import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { storeCredentials } from '../../test/app/credentials';
import { createTestEnvironment } from '../../test/app/environment';
import { buildDraft } from '../../test/builders';
import { listKeysWithPrefix } from '../services/device/storage';
import { createAuthController } from './authController';

describe('the auth controller', () => {
  let environment, controller;

  beforeEach(async () => {
    environment = createTestEnvironment();
    controller = createAuthController(environment.services);
    await storeCredentials(environment);
  });

  afterEach(() => controller.closeSession());

  it('removes the token and every cache at sign-out', async () => {
    await controller.restoreSession();
    await controller.getState().session.syncCatalog();

    await controller.signOut('requested');

    expect(await environment.services.keychain.getItem('token')).toBeNull();
    expect(await listKeysWithPrefix(environment.services.storage, 'cache:')).toEqual([]);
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
    await controller.signIn(await storeCredentials(environment));

    releaseRequest();
    await expect(slowRequest).rejects.toThrow();
    await waitForImmediate();

    expect(controller.getState().status).toBe('signedIn');
  });
});
