import type { UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../locales/LocaleProvider';
import { downloadStoreFile, type StoreFile } from '../services/api/download';
import { hasErrorCode } from '../services/api/errors';
import { useServices } from '../services/ServicesContext';
import { refreshSession } from '../session/refreshSession';
import { useSession } from '../session/SessionProvider';
import { useAdminMutation } from './adminAccess';

/** Downloads a file of the store and opens the share sheet, which also offers the phone's viewers. */
export function useShareFileMutation(): UseMutationResult<void, Error, StoreFile> {
  const services = useServices();
  const { language } = useLocale();
  const session = useSession();
  return useAdminMutation({
    async mutationFn(file: StoreFile) {
      await services.files.shareFile(
        await downloadStoreFile(services, session, file, language),
        file.mimeType,
      );
    },
    onError(error) {
      // A download bypasses the API client, which is what signs out on a 401.
      if (hasErrorCode(error, 'unauthorized')) void refreshSession(session);
    },
  });
}
