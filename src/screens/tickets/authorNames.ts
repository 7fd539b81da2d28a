import { useLocale } from '../../locales/LocaleProvider';
import type { TicketMessage } from '../../services/api/schema';
import { useSession } from '../../session/SessionProvider';

export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/s, '');
}

/** Returns a customer's first name, a colleague's username, or "You". */
export function useAuthorName({ author, authorName }: TicketMessage): string {
  const { getText } = useLocale();
  const { username } = useSession().connection;
  if (author === 'customer') return getFirstName(authorName);
  return authorName === username ? getText('tickets.you') : authorName;
}
