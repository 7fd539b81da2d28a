import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { enterPin } from './support/signIn';

/** react-native-web derives AppState from the document's visibility. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function backgroundAppFor(page: Page, durationMs: number) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(durationMs);
  await setVisibility(page, 'visible');
}

function readToken(page: Page) {
  return page.evaluate(() => localStorage.getItem('keychain:token'));
}

async function fetchProfileStatus(storeUrl: string, token: string | null) {
  return (await fetch(`${storeUrl}/auth/me`, { headers: { Authorization: `Bearer ${token}` } })).status;
}

test.beforeEach(({ page }) => page.clock.install());

test('acceptance check 11: the app locks after 5 minutes, and five wrong PINs sign out', async ({
  app,
  store,
}) => {
  const token = await readToken(app);
  expect(await fetchProfileStatus(store.url, token)).toBe(200);

  await backgroundAppFor(app, 301_000);
  for (const message of [/^Granel is locked/, /4 tries/, /3 tries/, /2 tries/, /One more/]) {
    await getVisibleText(app, message).waitFor();
    await enterPin(app, '1111');
  }

  await expect(getVisibleText(app, 'Too many wrong PINs, so you were signed out')).toBeVisible();
  await expect.poll(() => fetchProfileStatus(store.url, token)).toBe(401);
});

test('the PIN returns to the same screen with the typed text', async ({ app }) => {
  await getButton(app, 'New order').click();
  await app.getByRole('searchbox').fill('tajin');
  await backgroundAppFor(app, 301_000);
  await expect(app.getByRole('searchbox')).toHaveCount(0);

  await enterPin(app);

  await expect(app.getByRole('searchbox')).toHaveValue('tajin');
});

test('a sign-out that did not reach the store is completed at the next launch', async ({ app, store }) => {
  const token = await readToken(app);
  await app.route('**/auth/logout', (route) => route.abort());
  await app.reload();
  await getButton(app, 'Forgot your PIN?').click();
  await getButton(app, 'Sign out').click();
  await getButton(app, 'Sign in').waitFor();
  expect(await fetchProfileStatus(store.url, token)).toBe(200);

  await app.unrouteAll();
  await app.reload();

  await expect.poll(() => fetchProfileStatus(store.url, token)).toBe(401);
});
