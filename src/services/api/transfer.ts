import type { DateRange } from '../../domain/dateRange';
import { buildFileName, XLSX_MIME_TYPE } from '../../domain/media';
import type { ApiClient } from './client';
import type { StoreFile } from './download';
import type { ImportReport } from './schema';
import { type FileUpload, uploadFile } from './upload';

/** The store answers only once it has read or written the whole spreadsheet. */
const SPREADSHEET_REPLY_TIMEOUT_MS = 180_000;

export type TransferResource = 'products' | 'customers';

export interface ImportParams {
  dry_run?: boolean;
  default_brand_id?: number;
  update_stock?: boolean;
}

export function importRecords(
  client: ApiClient,
  resource: TransferResource,
  upload: FileUpload & { params: ImportParams },
): Promise<ImportReport> {
  return uploadFile(client, `/${resource}/import`, {
    ...upload,
    replyTimeoutMs: SPREADSHEET_REPLY_TIMEOUT_MS,
  });
}

/** Orders need a `range`. */
export function buildExportFile(
  resource: TransferResource | 'orders',
  title: string,
  range?: DateRange,
): StoreFile {
  return {
    path: `/${resource}/export${range ? `?from=${range.from}&to=${range.to}` : ''}`,
    fileName: buildFileName(title, 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    replyTimeoutMs: SPREADSHEET_REPLY_TIMEOUT_MS,
  };
}
