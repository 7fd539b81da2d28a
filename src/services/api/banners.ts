import type { ApiClient } from './client';
import { fetchAllPages } from './paging';
import type { Banner, BannerPatch } from './schema';
import { type FileUpload, uploadFile } from './upload';

export type BannerFields = Pick<Banner, 'targetType' | 'target' | 'placement'>;

export function fetchBanners(client: ApiClient): Promise<Banner[]> {
  return fetchAllPages(client, '/banners');
}

export function createBanner(client: ApiClient, fields: BannerFields, image: FileUpload): Promise<Banner> {
  return uploadFile(client, '/banners', { ...image, fields });
}

export async function updateBanner(client: ApiClient, bannerId: number, patch: BannerPatch): Promise<Banner> {
  return (await client.patch<Banner>(`/banners/${bannerId}`, patch)).data;
}

export function replaceBannerImage(client: ApiClient, bannerId: number, image: FileUpload): Promise<Banner> {
  return uploadFile(client, `/banners/${bannerId}/image`, { ...image, method: 'PUT' });
}

export async function reorderBanners(client: ApiClient, bannerIds: number[]): Promise<void> {
  await client.put('/banners/order', { bannerIds });
}

export async function deleteBanner(client: ApiClient, bannerId: number): Promise<void> {
  await client.delete(`/banners/${bannerId}`);
}
