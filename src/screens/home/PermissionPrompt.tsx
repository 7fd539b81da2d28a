import { type ReactElement, useEffect, useState } from 'react';
import { readCachedJson } from '../../services/cacheStorage';
import { useSession } from '../../session/SessionProvider';
import { PermissionCard } from '../notifications/PermissionCard';

const POSTPONED_KEY = 'permissionPostponed';

/** Asks on Home until staff answer. After "Not now", only Settings asks, until the next sign-in. */
export function PermissionPrompt(): ReactElement | null {
  const { cache } = useSession();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void readCachedJson<boolean>(cache, POSTPONED_KEY).then((isPostponed) => setIsVisible(!isPostponed));
  }, [cache]);

  function postponePrompt(): void {
    setIsVisible(false);
    cache.setItem(POSTPONED_KEY, 'true').catch(() => undefined);
  }

  return isVisible ? <PermissionCard onPostpone={postponePrompt} /> : null;
}
