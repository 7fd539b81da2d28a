import { useState } from 'react';
import { useFilePicker } from '../../components/files/useFilePicker';
import { MAX_IMPORT_FILE_BYTES } from '../../domain/media';
import { useImportMutation } from '../../queries/transfer';
import { ApiError, hasErrorCode } from '../../services/api/errors';
import type { ImportReport, Problem } from '../../services/api/schema';
import type { ImportParams, TransferResource } from '../../services/api/transfer';
import type { LocalFile } from '../../services/device/files';

interface ImportFlow {
  file: LocalFile | null;
  params: ImportParams;
  /** From 0 to 1 during a request, and otherwise null. */
  progress: number | null;
  /** The result of the dry run of `file` with `params`. */
  preview: ImportReport | undefined;
  result: ImportReport | undefined;
  /** What the store found wrong in the file. */
  fileProblem: Problem | undefined;
  /** Any other failure of the last request. */
  requestError: Error | null;
  /** True if the import got no reply, so the store may have stored it. */
  isUnconfirmed: boolean;
  chooseFile: () => Promise<void>;
  changeParams: (params: ImportParams) => void;
  retryPreview: () => void;
  confirmImport: () => void;
}

/** Each change of the file or the options runs a new dry run, so an import is always the one that was previewed. */
export function useImportFlow(resource: TransferResource): ImportFlow {
  // Phones disagree on the MIME type of a CSV file, so any file can be picked. The store checks its content.
  const pickFile = useFilePicker({ maxBytes: MAX_IMPORT_FILE_BYTES });
  const previewMutation = useImportMutation(resource);
  const importMutation = useImportMutation(resource);
  const [file, setFile] = useState<LocalFile | null>(null);
  const [params, setParams] = useState<ImportParams>({});
  const [progress, setProgress] = useState(0);
  const error = importMutation.error ?? previewMutation.error;
  const fileProblem = error instanceof ApiError && error.code === 'import_failed' ? error.problem : undefined;

  function runPreview(nextFile: LocalFile | null, nextParams: ImportParams): void {
    setFile(nextFile);
    setParams(nextParams);
    setProgress(0);
    importMutation.reset();
    if (nextFile)
      previewMutation.mutate({
        file: nextFile,
        params: { ...nextParams, dry_run: true },
        onProgress: setProgress,
      });
  }

  return {
    file,
    params,
    progress: previewMutation.isPending || importMutation.isPending ? progress : null,
    preview: error ? undefined : previewMutation.data,
    result: importMutation.data,
    fileProblem,
    requestError: fileProblem ? null : error,
    isUnconfirmed: hasErrorCode(importMutation.error, 'no_connection'),
    async chooseFile() {
      const pickedFile = await pickFile();
      if (pickedFile) runPreview(pickedFile, params);
    },
    changeParams: (nextParams) => runPreview(file, nextParams),
    retryPreview: () => runPreview(file, params),
    confirmImport() {
      setProgress(0);
      if (file) importMutation.mutate({ file, params, onProgress: setProgress });
    },
  };
}
