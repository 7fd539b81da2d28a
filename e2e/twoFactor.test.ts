import { createStaffUser, TWO_FACTOR_USER } from '../dev/server/commands';
import { startSmtpServer } from '../dev/server/smtp';
import { test as baseTest, expect } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { choosePin, submitLogin } from './support/signIn';

const mails = [];

/** Starts the server with an SMTP server that adds each mail to `mails`. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
  async serverEnv({}, provideValue) {
    const smtpServer = await startSmtpServer((mail) => mails.push(mail));
    await provideValue(smtpServer.serverEnv);
    await smtpServer.stop();
  },
});

test('the emailed code completes a two-step sign-in', async ({ loginPage: page, store }) => {
  await submitLogin(page, await createStaffUser(store, TWO_FACTOR_USER));
  await getVisibleText(page, 'Check your email').waitFor();

  await page.getByLabel('Verification code').fill(mails[0].text.match(/\d{6}/)[0]);
  await choosePin(page);

  await expect(getVisibleText(page, 'Hello, Nuria')).toBeVisible();
});
