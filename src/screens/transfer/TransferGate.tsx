import type { ReactNode } from 'react';
import { StateMessage } from '../../components/layout/StateMessage';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import { useSession } from '../../session/SessionProvider';

/** Renders `children` for an administrator of a real store, and otherwise says why not. */
export function TransferGate({ children }: { children: ReactNode }): ReactNode {
  const { getText } = useLocale();
  const { connection } = useSession();
  const isAdmin = useIsAdmin();
  if (connection.demo)
    return (
      <StateMessage
        icon="file-table-outline"
        title={getText('transfer.demoTitle')}
        message={getText('transfer.demoMessage')}
      />
    );
  if (!isAdmin)
    return (
      <StateMessage
        icon="lock-outline"
        title={getText('transfer.adminOnlyTitle')}
        message={getText('transfer.adminOnlyMessage')}
      />
    );
  return children;
}
