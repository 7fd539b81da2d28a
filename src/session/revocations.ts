import { revokeToken } from '../services/api/auth';
import { createApiClient } from '../services/api/client';
import { hasErrorCode } from '../services/api/errors';
import type { AppServices } from '../services/AppServices';

const REVOCATIONS_KEY = 'revocations';
/** Keeps the value under 2 KB, above which some keychains refuse it. */
const MAX_REVOCATION_COUNT = 5;

interface Revocation {
  connectionId: string;
  baseUrl: string;
  revocationToken: string;
}

/**
 * The revocation token of each sign-in that its store may still accept. It is added at sign-in,
 * so it is there however the sign-in ends: by a sign-out, a kill during lock setup or a reinstall.
 */
interface RevocationList {
  addRevocation: (revocation: Revocation) => Promise<void>;
  /** Revokes each sign-in but the current one. Resolves to false if any is still pending. */
  revokeEndedSignIns: (getCurrentConnectionId: () => string | undefined) => Promise<boolean>;
}

export function createRevocationList({
  keychain,
  transport,
}: Pick<AppServices, 'keychain' | 'transport'>): RevocationList {
  let lastUpdate = Promise.resolve();

  async function readList(): Promise<Revocation[]> {
    return JSON.parse((await keychain.getItem(REVOCATIONS_KEY)) ?? '[]') as Revocation[];
  }

  /** Updates run one at a time, so that none overwrites another. */
  function updateList(transformList: (list: Revocation[]) => Revocation[]): Promise<void> {
    async function runUpdate(): Promise<void> {
      const list = transformList(await readList());
      if (list.length === 0) await keychain.removeItem(REVOCATIONS_KEY);
      else await keychain.setItem(REVOCATIONS_KEY, JSON.stringify(list));
    }
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  async function revokeSignIn({ connectionId, baseUrl, revocationToken }: Revocation): Promise<void> {
    try {
      await revokeToken(createApiClient({ baseUrl, transport, token: revocationToken }));
    } catch (error) {
      // The store's own 401 means that the auth session has already ended.
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    await updateList((list) => list.filter((revocation) => revocation.connectionId !== connectionId));
  }

  return {
    addRevocation: (revocation) => updateList((list) => [...list, revocation].slice(-MAX_REVOCATION_COUNT)),
    async revokeEndedSignIns(getCurrentConnectionId) {
      const endedSignIns = (await readList()).filter(
        ({ connectionId }) => connectionId !== getCurrentConnectionId(),
      );
      const results = await Promise.allSettled(endedSignIns.map(revokeSignIn));
      return results.every(({ status }) => status === 'fulfilled');
    },
  };
}
