import { useIsAdmin } from '../queries/adminAccess';
import { MENU_DESTINATIONS } from './destinations';

/** Returns the menu destinations that the user's role can open. */
export function useMenuDestinations(): (typeof MENU_DESTINATIONS)[number][] {
  const isAdmin = useIsAdmin();
  return MENU_DESTINATIONS.filter(({ name }) => isAdmin || name !== 'ImportExport');
}
