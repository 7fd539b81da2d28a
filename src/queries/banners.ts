import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  type BannerFields,
  createBanner,
  deleteBanner,
  fetchBanners,
  reorderBanners,
  replaceBannerImage,
  updateBanner,
} from '../services/api/banners';
import type { ApiClient } from '../services/api/client';
import { hasErrorCode } from '../services/api/errors';
import type { Banner, BannerPatch } from '../services/api/schema';
import type { FileUpload } from '../services/api/upload';
import { useSession } from '../session/SessionProvider';
import { moveItem } from '../utils/moveItem';
import { pickChangedFields } from '../utils/pickChangedFields';
import { useAdminMutation } from './adminAccess';

const BANNERS_KEY = ['banners'];

interface BannerMove {
  bannerId: number;
  toIndex: number;
}

interface BannerContent {
  fields: BannerFields;
  /** Undefined keeps the image. A new banner needs one. */
  image?: FileUpload;
}

interface StoredBanner extends BannerContent {
  id: number;
}

interface BannerChanges extends BannerContent {
  /** Undefined keeps the position, which for a new banner is the last. */
  toIndex: number | undefined;
}

export function applyBannerMove(banners: Banner[], { bannerId, toIndex }: BannerMove): Banner[] {
  const fromIndex = banners.findIndex(({ id }) => id === bannerId);
  return fromIndex === -1 ? banners : moveItem(banners, fromIndex, toIndex);
}

/** The store takes only a complete order, so this starts from its current list. */
async function moveBanner(client: ApiClient, move: BannerMove): Promise<void> {
  const bannerIds = applyBannerMove(await fetchBanners(client), move).map(({ id }) => id);
  await reorderBanners(client, bannerIds);
}

function useBannerMutation<TVariables>(
  sendWrite: (client: ApiClient, variables: TVariables) => Promise<void>,
): UseMutationResult<void, Error, TVariables> {
  const { client, queryClient } = useSession();
  return useAdminMutation({
    mutationFn: (variables: TVariables) => sendWrite(client, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BANNERS_KEY }),
  });
}

export function useBannersQuery(): UseQueryResult<Banner[]> {
  const { client } = useSession();
  return useQuery({ queryKey: BANNERS_KEY, queryFn: () => fetchBanners(client) });
}

export function useMoveBannerMutation(): UseMutationResult<void, Error, BannerMove> {
  return useBannerMutation(moveBanner);
}

export function useDeleteBannerMutation(): UseMutationResult<void, Error, number> {
  return useBannerMutation(deleteBanner);
}

/** The store reads `target` according to `targetType`, so a patch has both or neither. */
function buildBannerPatch(baseline: BannerFields, fields: BannerFields): BannerPatch {
  const patch = pickChangedFields(baseline, fields);
  const { targetType, target } = fields;
  return patch.targetType || patch.target ? { ...patch, targetType, target } : patch;
}

/** A save takes several requests. After a failure, the next one sends what is left and creates no duplicate. */
export function useSaveBannerMutation(
  initialBanner: Banner | undefined,
): UseMutationResult<void, Error, BannerChanges> {
  const storedBanner = useRef<StoredBanner>(initialBanner && { id: initialBanner.id, fields: initialBanner });
  /** A failed create that may be stored. It is replayed unchanged, so that its idempotency key still matches. */
  const unconfirmedCreate = useRef<BannerContent>(undefined);

  async function createBannerOnce(client: ApiClient, content: BannerContent): Promise<StoredBanner> {
    const { fields, image } = unconfirmedCreate.current ?? content;
    if (!image) throw new Error('image is required to create a banner');
    try {
      return { id: (await createBanner(client, fields, image)).id, fields, image };
    } catch (error) {
      unconfirmedCreate.current = hasErrorCode(error, 'validation_failed') ? undefined : { fields, image };
      throw error;
    }
  }

  return useBannerMutation(async (client, { fields, image, toIndex }) => {
    const baseline = (storedBanner.current ??= await createBannerOnce(client, { fields, image }));
    const { id } = baseline;
    const patch = buildBannerPatch(baseline.fields, fields);
    if (Object.keys(patch).length > 0) await updateBanner(client, id, patch);
    storedBanner.current = { ...baseline, fields };
    if (image && image !== baseline.image) await replaceBannerImage(client, id, image);
    storedBanner.current = { id, fields, image };
    if (toIndex !== undefined) await moveBanner(client, { bannerId: id, toIndex });
  });
}
