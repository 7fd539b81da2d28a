import { buildServer } from '../../dev/server/build';
import { createServerClient } from '../../dev/server/client';
import { createStaffUser, TWO_FACTOR_USER } from '../../dev/server/commands';
import { startSmtpServer } from '../../dev/server/smtp';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import { createMemoryStore } from '../../src/demo/memoryStore';
import { createEmptyStoreData } from '../../src/demo/storeData';
import { fetchProfile, requestToken, verifyCode } from '../../src/services/api/auth';
import { createApiClient } from '../../src/services/api/client';
import { buildAccount } from '../builders';
import { expectProblem } from './assertions';

async function openMemoryStoreWithCode() {
  const login = { username: TWO_FACTOR_USER.username, applicationPassword: 'aaaa bbbb' };
  const account = buildAccount({ ...login, twoFactorCode: '482913' });
  const { transport } = createMemoryStore({ ...createEmptyStoreData(), accounts: [account] });
  return {
    login,
    createClient: (token) => createApiClient({ baseUrl: DEV_STORE_URL, transport, token }),
    readCode: () => account.twoFactorCode,
    dispose: async () => {},
  };
}

async function openServerStoreWithMail() {
  const mails = [];
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  const server = await startTemporaryServer(await buildServer(), smtpServer.serverEnv);
  return {
    login: await createStaffUser(server, TWO_FACTOR_USER),
    createClient: (token) => createServerClient(server.url, token),
    readCode: () => /\d{6}/.exec(mails.at(-1).text)[0],
    dispose: () => Promise.all([server.dispose(), smtpServer.stop()]),
  };
}

describe.each([
  { name: 'in-memory store', openStore: openMemoryStoreWithCode },
  { name: 'server', openStore: openServerStoreWithMail },
])('two-step verification on the $name', ({ openStore }) => {
  const logIn = () => requestToken(store.createClient(), store.login);
  const sendCode = (code) => verifyCode(store.createClient(session.token), code);
  const sendIncorrectCode = () => sendCode(store.readCode() === '000000' ? '000001' : '000000');
  let store, session;

  beforeEach(async () => {
    store = await openStore();
    session = await logIn();
  });
  afterEach(() => store.dispose());

  it('opens no staff route before the code', async () => {
    expect(session.twoFactorRequired).toBe(true);
    await expectProblem(fetchProfile(store.createClient(session.token)), 401, 'unauthorized');
  });

  it('returns a staff token for the correct code', async () => {
    const { token, twoFactorRequired } = await sendCode(store.readCode());

    expect(twoFactorRequired).toBe(false);
    expect(await fetchProfile(store.createClient(token))).toMatchObject({ username: 'nuria.campos' });
  });

  it('accepts a code once', async () => {
    await sendCode(store.readCode());

    await expectProblem(sendCode(store.readCode()), 401, 'unauthorized');
  });

  it('refuses the correct code after five incorrect ones, also after a new sign-in', async () => {
    for (let attempt = 1; attempt <= 4; attempt += 1)
      await expectProblem(sendIncorrectCode(), 422, 'invalid_code');
    session = await logIn();
    await expectProblem(sendIncorrectCode(), 422, 'invalid_code');

    await expectProblem(sendCode(store.readCode()), 429, 'too_many_requests');
  });
});
