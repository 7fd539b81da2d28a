import { type ReactElement, useEffect } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { RootNavigator } from '../navigation/RootNavigator';
import { usePlacedOrderToasts } from '../screens/drafts/usePlacedOrderToasts';
import { useReadyDraftsToast } from '../screens/drafts/useReadyDraftsToast';
import { refreshSession } from '../session/refreshSession';
import { useSession } from '../session/SessionProvider';
import { AlertsProvider } from './alerts/AlertsProvider';
import { AppToastHost } from './AppToastHost';
import { DemoFrame } from './DemoFrame';

/** A component of its own, so that the state which it observes does not render the navigator again. */
function SessionEffects(): null {
  const session = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useReadyDraftsToast();
  usePlacedOrderToasts();

  useEffect(() => {
    if (isOnline && isForeground) void refreshSession(session);
  }, [isForeground, isOnline, session]);

  return null;
}

export function SignedInApp(): ReactElement {
  return (
    <AlertsProvider>
      <OverlayHost>
        <DemoFrame>
          <RootNavigator />
        </DemoFrame>
      </OverlayHost>
      <AppToastHost />
      <SessionEffects />
    </AlertsProvider>
  );
}
