import { useState } from 'react';
import { useMediaUrl } from '../../../hooks/useMediaUrl';
import { hasErrorCode } from '../../../services/api/errors';
import {
  deleteProductImage,
  fetchProduct,
  reorderProductImages,
  uploadProductImage,
} from '../../../services/api/products';
import type { Product, ProductImage } from '../../../services/api/schema';
import type { LocalFile } from '../../../services/device/files';
import { useServices } from '../../../services/ServicesContext';
import { useSession } from '../../../session/SessionProvider';
import { mergeProducts } from '../../../store/catalog/slice';
import { moveItem } from '../../../utils/moveItem';

export interface GalleryPhoto {
  /** For a picked photo, also the Idempotency-Key of its upload. */
  key: string;
  uri: string;
  thumbnailUri: string;
  /** Set once the store has the photo. */
  imageId?: number;
  /** Set for a photo that was picked in this editor. */
  file?: LocalFile;
  /** From 0 to 1, while it uploads. */
  progress?: number;
  hasFailed?: boolean;
}

export interface Gallery {
  photos: GalleryPhoto[];
  hasUnsavedChanges: boolean;
  addPhotos: (files: LocalFile[]) => void;
  removePhoto: (photo: GalleryPhoto) => void;
  movePhoto: (fromIndex: number, toIndex: number) => void;
  /** Sends the changes. After a failure, the next call sends only what is left. */
  savePhotos: (productId: number) => Promise<void>;
}

/** Holds the edits to a product's photos until the product is saved. */
export function useGallery(initialImages: ProductImage[]): Gallery {
  const { client, store } = useSession();
  const { crypto } = useServices();
  const resolveMediaUrl = useMediaUrl();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [removedImageIds, setRemovedImageIds] = useState<number[]>([]);
  const [photos, setPhotos] = useState(() =>
    initialImages.map(({ id, src, thumbnailSrc }): GalleryPhoto => ({
      key: String(id),
      imageId: id,
      uri: resolveMediaUrl(src),
      thumbnailUri: resolveMediaUrl(thumbnailSrc),
    })),
  );

  function editPhotos(applyEdit: (currentPhotos: GalleryPhoto[]) => GalleryPhoto[]): void {
    setPhotos(applyEdit);
    setHasUnsavedChanges(true);
  }

  async function uploadPhoto(productId: number, key: string, file: LocalFile): Promise<number> {
    const updatePhoto = (changes: Partial<GalleryPhoto>): void =>
      setPhotos((currentPhotos) =>
        currentPhotos.map((photo) => (photo.key === key ? { ...photo, ...changes } : photo)),
      );

    updatePhoto({ progress: 0, hasFailed: false });
    try {
      const image = await uploadProductImage(client, productId, {
        file,
        idempotencyKey: key,
        onProgress: (progress) => updatePhoto({ progress }),
      });
      updatePhoto({ progress: undefined, imageId: image.id });
      return image.id;
    } catch (error) {
      updatePhoto({ progress: undefined, hasFailed: true });
      throw error;
    }
  }

  async function deleteRemovedImages(productId: number): Promise<void> {
    for (const imageId of removedImageIds) {
      await deleteProductImage(client, productId, imageId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
    }
    setRemovedImageIds([]);
  }

  /** Images that someone else added in the meantime go last. */
  async function saveOrder(productId: number, imageIds: number[]): Promise<Product> {
    const product = await fetchProduct(client, productId);
    const storedIds = product.images.map(({ id }) => id);
    const orderedIds = [...new Set([...imageIds.filter((id) => storedIds.includes(id)), ...storedIds])];
    const isInOrder = orderedIds.every((id, index) => id === storedIds[index]);
    return isInOrder ? product : reorderProductImages(client, productId, orderedIds);
  }

  return {
    photos,
    hasUnsavedChanges,
    addPhotos(files) {
      const newPhotos = files.map((file) => ({
        key: crypto.generateUuid(),
        uri: file.uri,
        thumbnailUri: file.uri,
        file,
      }));
      if (newPhotos.length > 0) editPhotos((currentPhotos) => [...currentPhotos, ...newPhotos]);
    },
    removePhoto({ key, imageId }) {
      if (imageId !== undefined) setRemovedImageIds((ids) => [...ids, imageId]);
      editPhotos((currentPhotos) => currentPhotos.filter((photo) => photo.key !== key));
    },
    movePhoto: (fromIndex, toIndex) =>
      editPhotos((currentPhotos) => moveItem(currentPhotos, fromIndex, toIndex)),
    async savePhotos(productId) {
      if (!hasUnsavedChanges) return;
      // Deletions go first, so that a replacement fits within the limit of images.
      await deleteRemovedImages(productId);
      const imageIds: number[] = [];
      for (const { key, imageId, file } of photos) {
        if (imageId !== undefined) imageIds.push(imageId);
        else if (file) imageIds.push(await uploadPhoto(productId, key, file));
      }
      store.dispatch(mergeProducts([await saveOrder(productId, imageIds)]));
      setHasUnsavedChanges(false);
    },
  };
}
