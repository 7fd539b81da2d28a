import type { UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../locales/LocaleProvider';
import { downloadStoreFile, type StoreFile } from '../services/api/download';
import { useServices } from '../services/ServicesContext';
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
  });
}
