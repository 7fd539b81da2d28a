import type { ApiClient } from './client';
import { fetchAllPages } from './paging';
import type { BrandDocument } from './schema';
import { type FileUpload, uploadFile } from './upload';

export type DocumentFields = Pick<BrandDocument, 'title' | 'type'>;

export function fetchDocuments(client: ApiClient, brandId: number): Promise<BrandDocument[]> {
  return fetchAllPages(client, `/brands/${brandId}/documents`);
}

export function uploadDocument(
  client: ApiClient,
  brandId: number,
  upload: FileUpload & { fields: DocumentFields },
): Promise<BrandDocument> {
  return uploadFile(client, `/brands/${brandId}/documents`, upload);
}

export async function deleteDocument(client: ApiClient, brandId: number, documentId: number): Promise<void> {
  await client.delete(`/brands/${brandId}/documents/${documentId}`);
}
