import { useEffect } from 'react';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { usePushGateway } from '../../hooks/usePushGateway';
import { useMarkReadMutation } from '../../queries/notifications';
import { openRecord } from '../../screens/notifications/recordRoutes';

/** Opens the record of a tapped system notification. The system keeps the tap until the app is unlocked. */
export function useTapRouting(): void {
  const gateway = usePushGateway();
  const isInteractive = useIsInteractive();
  const { mutate: markRead } = useMarkReadMutation();

  useEffect(() => {
    if (!isInteractive) return undefined;
    return gateway.onTap((target) => {
      openRecord(target);
      // A summary has no record. Its notifications stay unread in the inbox that it opens.
      if (target.resourceId !== null) markRead({ ids: [target.id] });
    });
  }, [gateway, isInteractive, markRead]);
}
