import { convertToMebibytes } from '../../domain/media';
import { useLocale } from '../../locales/LocaleProvider';
import type { LocalFile } from '../../services/device/files';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../overlays/toast';

interface FileRules {
  maxBytes: number;
  mimeType?: string;
}

/** Returns a function that opens the system's file picker. It resolves to null on cancel, or after an error toast. */
export function useFilePicker({ maxBytes, mimeType }: FileRules): () => Promise<LocalFile | null> {
  const { getText } = useLocale();
  const { files } = useServices();

  return async () => {
    try {
      const file = await files.pickFile(mimeType);
      if ((file?.size ?? 0) <= maxBytes) return file;
      showToast({
        title: getText('transfer.fileTooLarge', { max: convertToMebibytes(maxBytes) }),
        isError: true,
      });
    } catch {
      showToast({ title: getText('transfer.fileUnreadable'), isError: true });
    }
    return null;
  };
}
