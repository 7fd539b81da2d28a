import { createBanner } from '../../src/services/api/banners';
import { uploadDocument } from '../../src/services/api/documents';
import { uploadProductImage } from '../../src/services/api/products';
import type { Banner } from '../../src/services/api/schema';
import { getServerId, type SeedContext } from './context';
import { readSampleFile } from './sampleFiles';

function mapBannerTarget({ ids }: SeedContext, { targetType, target }: Banner): string {
  if (targetType === 'url') return target;
  return String(getServerId(targetType === 'product' ? ids.products : ids.categories, Number(target)));
}

/** Uploads the product pictures, the banners and the brand documents. */
export async function seedMedia(context: SeedContext): Promise<void> {
  const { client, sample, ids } = context;
  for (const { id, images } of sample.products) {
    for (const { src } of images)
      await uploadProductImage(client, getServerId(ids.products, id), { file: readSampleFile(src) });
  }
  for (const banner of sample.banners) {
    const { targetType, placement, imageSrc } = banner;
    const fields = { targetType, placement, target: mapBannerTarget(context, banner) };
    await createBanner(client, fields, { file: readSampleFile(imageSrc) });
  }
  for (const { brandId, title, type, src } of sample.documents) {
    const upload = { file: readSampleFile(src), fields: { title, type } };
    await uploadDocument(client, getServerId(ids.brands, brandId), upload);
  }
}
