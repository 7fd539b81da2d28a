import { type InferType, number, object, string } from 'yup';
import { buildTextSchema } from '../../components/forms/fieldSchemas';
import type { MessageKey } from '../../locales/messages';
import type { BannerFields } from '../../services/api/banners';
import type { BannerPlacement, BannerTargetType } from '../../services/api/schema';

export const BANNER_TARGET_TYPES: readonly BannerTargetType[] = ['product', 'category', 'url'];
export const BANNER_PLACEMENTS: readonly BannerPlacement[] = ['both', 'app', 'web'];

/** Returns a typed address as an https URL, or undefined if it is not one. The scheme may be left out. */
export function parseBannerUrl(text: string): string | undefined {
  const address = text.trim().replace(/^https:\/\//i, '');
  const url = `https://${address}`;
  // An email address would pass as a URL with a username.
  const hasUsername = /^[^/]*@/.test(address);
  return !hasUsername && string().url().isValidSync(url) ? url : undefined;
}

export const bannerSchema = object({
  imageUri: string().required('banners.imageRequired' satisfies MessageKey),
  targetType: string().oneOf(BANNER_TARGET_TYPES).required(),
  target: string()
    .defined()
    .when('targetType', {
      is: 'url',
      then: () => buildTextSchema((text) => (parseBannerUrl(text) ? undefined : 'banners.urlError')),
      otherwise: (schema) => schema.required('banners.targetRequired' satisfies MessageKey),
    }),
  placement: string().oneOf(BANNER_PLACEMENTS).required(),
  index: number().required(),
});

export type BannerFormValues = InferType<typeof bannerSchema>;

export function convertToBannerFields({ targetType, target, placement }: BannerFormValues): BannerFields {
  return {
    targetType,
    placement,
    target: targetType === 'url' ? (parseBannerUrl(target) ?? target) : target,
  };
}
