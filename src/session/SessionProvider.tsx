import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { Session } from './openSession';

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  return (
    <SessionContext value={session}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
