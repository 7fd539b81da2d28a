import { type ReactElement, type ReactNode, useMemo } from 'react';
import { PushGatewayContext } from '../../hooks/usePushGateway';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionProvider';
import { useAlertToasts } from './useAlertToasts';
import { useDeliverySetup } from './useDeliverySetup';
import { useLiveUpdates } from './useLiveUpdates';
import { useMarkOpenRecordRead } from './useMarkOpenRecordRead';
import { useTapRouting } from './useTapRouting';

function AlertEffects(): null {
  useAlertToasts();
  useLiveUpdates();
  useTapRouting();
  useMarkOpenRecordRead();
  useDeliverySetup();
  return null;
}

/** Provides the session's push gateway, and turns its events into toasts, refreshes and navigation. */
export function AlertsProvider({ children }: { children: ReactNode }): ReactElement {
  const { push, transport } = useServices();
  const { client, connection, token } = useSession();
  const { language } = useLocale();
  const gateway = useMemo(
    () =>
      push.createGateway({
        client,
        connection,
        token,
        language,
        storeUrl: transport.resolveUrl(connection.baseUrl),
      }),
    [client, connection, language, push, token, transport],
  );

  return (
    <PushGatewayContext value={gateway}>
      {children}
      <AlertEffects />
    </PushGatewayContext>
  );
}
