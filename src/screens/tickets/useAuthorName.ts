import { useLocale } from '../../locales/LocaleProvider';
import type { TicketMessage } from '../../services/api/schema';
import { useSession } from '../../session/SessionProvider';

/** Returns "You" for a message of the signed-in user, and the author's name otherwise. */
export function useAuthorName({ author, authorName }: TicketMessage): string {
  const { getText } = useLocale();
  const { username } = useSession().connection;
  return author === 'staff' && authorName === username ? getText('tickets.you') : authorName;
}
