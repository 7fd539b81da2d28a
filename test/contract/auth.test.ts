import { fetchHealth, fetchProfile, requestToken, revokeToken } from '../../src/services/api/auth';
import { expectProblem } from './assertions';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('auth on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  it('answers the health check without a token', async () => {
    expect(await fetchHealth(store.createClient())).toEqual({
      service: 'granel',
      version: expect.any(String),
    });
  });

  it('returns the tokens and the role on sign-in', async () => {
    expect(await requestToken(store.createClient(), store.logins.manager)).toEqual({
      token: expect.any(String),
      revocationToken: expect.any(String),
      role: 'shop_manager',
      twoFactorRequired: false,
    });
  });

  it('ignores the case of the username and the spaces of the password', async () => {
    const applicationPassword = store.logins.admin.applicationPassword.replaceAll(' ', '');

    const { role } = await requestToken(store.createClient(), {
      username: ' Marta.Soler ',
      applicationPassword,
    });

    expect(role).toBe('admin');
  });

  it.each(['marta.soler', 'unknown.user'])('refuses a wrong password for %s', async (username) => {
    await expectProblem(
      requestToken(store.createClient(), { username, applicationPassword: 'wrong' }),
      401,
      'invalid_credentials',
    );
  });

  it("returns the profile of the token's account", async () => {
    expect(await fetchProfile(store.admin)).toEqual({
      id: 1,
      username: 'marta.soler',
      email: 'marta@almacenes-soler.example',
      role: 'admin',
    });
  });

  it.each([undefined, 'unknown-token'])('refuses the token %s', async (token) => {
    await expectProblem(fetchProfile(store.createClient(token)), 401, 'unauthorized');
  });

  it.each(['token', 'revocationToken'])('ends the auth session on a logout with its %s', async (field) => {
    const session = await requestToken(store.createClient(), store.logins.admin);

    await revokeToken(store.createClient(session[field]));

    await expectProblem(fetchProfile(store.createClient(session.token)), 401, 'unauthorized');
  });
});
