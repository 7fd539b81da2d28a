import { useSession } from '../session/SessionProvider';
import { selectSettings } from '../store/catalog/selectors';
import { useAppSelector } from '../store/hooks';

interface Identity {
  /** "Marta Soler" for the username "marta.soler". */
  displayName: string;
  firstName: string;
  /** The store's name, or its address until the first sync. */
  storeName: string;
}

export function useIdentity(): Identity {
  const { username, baseUrl } = useSession().connection;
  const storeName = useAppSelector((state) => selectSettings(state)?.storeName);
  const words = username
    .replace(/@.*/, '')
    .split(/[\s._]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return {
    displayName: words.join(' '),
    firstName: words[0] || username,
    storeName: storeName || baseUrl.replace('https://', ''),
  };
}
