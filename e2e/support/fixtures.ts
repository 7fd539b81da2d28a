import { test as baseTest, type Page } from '@playwright/test';
import { seedStore } from '../../dev/seed';
import { buildServer } from '../../dev/server/build';
import { createSignedInClient } from '../../dev/server/client';
import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporaryServer';
import type { ApiClient } from '../../src/services/api/client';
import { startPreview } from './preview';
import { signIn } from './signIn';

export { expect } from '@playwright/test';

interface Fixtures {
  /** Set to false for an empty store. */
  isSeeded: boolean;
  serverEnv: Record<string, string>;
  /** A real server for this test alone, with an administrator's API client. */
  store: TemporaryServer & { client: ApiClient };
  /** The app at Login. */
  loginPage: Page;
  /** The app at Home, signed in as the administrator. */
  app: Page;
}

export const test = baseTest.extend<Fixtures>({
  isSeeded: [true, { option: true }],
  serverEnv: [{}, { option: true }],

  async store({ isSeeded, serverEnv }, provideValue) {
    const server = await startTemporaryServer(await buildServer(), serverEnv);
    if (isSeeded) await seedStore(server.url, server.logins.admin);
    await provideValue({ ...server, client: await createSignedInClient(server.url, server.logins.admin) });
    await server.dispose();
  },

  async loginPage({ page, store }, provideValue) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const preview = await startPreview(store.url);
    await page.goto(preview.url);
    await provideValue(page);
    preview.stop();
    baseTest.expect(pageErrors).toEqual([]);
  },

  async app({ loginPage, store }, provideValue) {
    await signIn(loginPage, store.logins.admin);
    await provideValue(loginPage);
  },
});
