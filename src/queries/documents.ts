import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteDocument,
  type DocumentFields,
  fetchDocuments,
  uploadDocument,
} from '../services/api/documents';
import type { BrandDocument } from '../services/api/schema';
import type { FileUpload } from '../services/api/upload';
import { useSession } from '../session/SessionProvider';
import { useAdminMutation } from './adminAccess';

const documentKeys = { list: (brandId: number) => ['documents', brandId] };

export function useDocumentsQuery(brandId: number): UseQueryResult<BrandDocument[]> {
  const { client } = useSession();
  return useQuery({ queryKey: documentKeys.list(brandId), queryFn: () => fetchDocuments(client, brandId) });
}

export function useUploadDocumentMutation(
  brandId: number,
): UseMutationResult<BrandDocument, Error, FileUpload & { fields: DocumentFields }> {
  const { client, queryClient } = useSession();
  return useAdminMutation({
    mutationFn: (upload) => uploadDocument(client, brandId, upload),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list(brandId) }),
  });
}

export function useDeleteDocumentMutation(brandId: number): UseMutationResult<void, Error, number> {
  const { client, queryClient } = useSession();
  return useAdminMutation({
    mutationFn: (documentId) => deleteDocument(client, brandId, documentId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list(brandId) }),
  });
}
