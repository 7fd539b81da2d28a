import { AppState } from 'react-native';
import { createLocale } from '../../locales/createLocale';
import { readLanguage } from '../../locales/languagePreference';
import { createApiClient } from '../../services/api/client';
import type { AppServices } from '../../services/AppServices';
import { readCredentials } from '../../session/credentials';
import { createRevocationList } from '../../session/revocations';
import { summarizeAlerts } from './summarizeAlerts';

/** The body of the background task. No session may be open, so it starts from the stored credentials. */
export async function runBackgroundCatchUp(services: AppServices): Promise<void> {
  const credentials = await readCredentials(services);
  if (!credentials) {
    // After an offline sign-out the store keeps pushing to this device until the token is revoked.
    await createRevocationList(services).revokeEndedSignIns(() => undefined);
    return;
  }

  const { connection, token } = credentials;
  const { language, getText } = createLocale(await readLanguage(services));
  await services.push.catchUpInBackground({
    client: createApiClient({ baseUrl: connection.baseUrl, transport: services.transport, token }),
    connection,
    language,
    isForeground: () => AppState.currentState === 'active',
    summarizeAlerts: (alerts) => summarizeAlerts(alerts, getText),
  });
}
