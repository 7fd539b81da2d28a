import type { UseMutationResult } from '@tanstack/react-query';
import type { ImportReport } from '../services/api/schema';
import { type ImportParams, importRecords, type TransferResource } from '../services/api/transfer';
import type { FileUpload } from '../services/api/upload';
import { refreshSession } from '../session/refreshSession';
import { useSession } from '../session/SessionProvider';
import { useAdminMutation } from './adminAccess';

export interface ImportRequest extends FileUpload {
  params: ImportParams;
}

export function useImportMutation(
  resource: TransferResource,
): UseMutationResult<ImportReport, Error, ImportRequest> {
  const session = useSession();
  return useAdminMutation({
    mutationFn: (request: ImportRequest) => importRecords(session.client, resource, request),
    onSuccess(_report, { params }) {
      if (!params.dry_run) void refreshSession(session);
    },
  });
}
