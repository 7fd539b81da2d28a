import type { Page } from '@playwright/test';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import type { LoginRequest } from '../../src/services/api/schema';
import { getButton } from './locators';

const TEST_PIN = '2580';

export async function submitLogin(page: Page, { username, applicationPassword }: LoginRequest) {
  await page.getByLabel('Store URL').fill(DEV_STORE_URL);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Application password').fill(applicationPassword);
  await getButton(page, 'Sign in').click();
}

export async function enterPin(page: Page, pin = TEST_PIN) {
  for (const digit of pin) await getButton(page, digit).click();
}

/** Enters a new PIN and repeats it. */
export async function choosePin(page: Page, pin = TEST_PIN) {
  await enterPin(page, pin);
  await getButton(page, 'Continue').click();
  await enterPin(page, pin);
}

/** Goes from Login to Home. */
export async function signIn(page: Page, login: LoginRequest) {
  await submitLogin(page, login);
  await choosePin(page);
  await getButton(page, 'New order').waitFor();
}

/** Kills a signed-in app, and opens it again as far as Home. */
export async function restartApp(page: Page) {
  await page.reload();
  await enterPin(page);
  await getButton(page, 'New order').waitFor();
}
