import { useEffect } from 'react';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePushGateway } from '../../hooks/usePushGateway';
import { useAuth } from '../../session/AuthContext';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { createLiveRefresh } from './liveRefresh';

/** Holds the stream while staff can see its alerts, and keeps the local copies current. */
export function useLiveUpdates(): void {
  const session = useSession();
  const gateway = usePushGateway();
  const { signOut } = useAuth();
  const isInteractive = useIsInteractive();
  const isOnline = useIsOnline();

  useEffect(() => {
    const { scheduleRefresh, cancelRefresh } = createLiveRefresh(session);
    const unsubscribe = gateway.onReceive((event) => {
      if (event.type === 'changed') scheduleRefresh(event.resource);
      if (event.type === 'stale') void refreshSession(session);
      if (event.type === 'unauthorized') void signOut('expired');
    });
    return () => {
      unsubscribe();
      cancelRefresh();
    };
  }, [gateway, session, signOut]);

  useEffect(
    () => (isInteractive && isOnline ? gateway.connect() : undefined),
    [gateway, isInteractive, isOnline],
  );
}
