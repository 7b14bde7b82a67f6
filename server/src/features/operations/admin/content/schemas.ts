import { feature } from '@rapideditor/country-coder';
import { z } from 'zod';

import type { FieldErrorCode } from '../../../../http/errorCodes.ts';
import { newestFirstQuerySchema } from '../../../../http/pagination.ts';
import { parseCoordinates } from '../../../../input/pastedCoordinates.ts';
import { createTextSchema } from '../../../../input/text.ts';
import { timestampInputSchema } from '../../../../input/timestamps.ts';
import { bannerPlacementSchema, bannerSchema } from '../../../content/banners/schemas.ts';
import { landmarkSchema } from '../../../content/landmarks/schemas.ts';
import { newsKindSchema, newsPostSchema } from '../../../content/news/schemas.ts';
import { createPhotoUrlsSchema } from '../../../platform/media/schemas.ts';
import { searchQuerySchema } from '../listSearch.ts';
import { parseVideoId } from './youTubeUrls.ts';

/** The schema of pasted text that `parseText` converts to a value, or to `null` if the text is invalid. */
function createParsedTextSchema<Output>(
  parseText: (text: string) => Output | null,
  errorCode: FieldErrorCode,
): z.ZodType<Output, string> {
  return createTextSchema({ maxLength: 2000 }).transform((text, context) => {
    const output = parseText(text);
    if (output === null) {
      context.addIssue(errorCode);
      return z.NEVER;
    }
    return output;
  });
}

/** Credentials are refused because `https://bank.example@other.example` disguises its host. */
function parseHttpsUrl(text: string): string | null {
  const url = URL.parse(text);
  return url?.protocol === 'https:' && !url.username && !url.password ? url.href : null;
}

function parseCountryCode(text: string): string | null {
  return (/^[a-z]{2}$/i.test(text) && feature(text)?.properties.iso1A2) || null;
}

const longTextOptions = { maxLength: 20_000, isMultiline: true };
const startTimeSchema = timestampInputSchema.nullish().meta({ description: 'The default is the current time.' });

const targetingInputSchema = z.object({
  advertiser: createTextSchema({ maxLength: 40 }).nullish(),
  areaCenter: createParsedTextSchema(parseCoordinates, 'coordinates_invalid').nullish().meta({
    description: 'A decimal pair or a map URL. Without it and `areaRadiusKm`, the entry is shown everywhere.',
  }),
  areaRadiusKm: z.int().min(1).max(2000).nullish(),
});

const targetAreaSchema = z.object({ areaCenter: z.string().nullable(), areaRadiusKm: z.int().nullable() });

const postInputSchema = targetingInputSchema.extend({
  title: createTextSchema({ minLength: 2, maxLength: 160 }),
  imageUrl: z.string().nullish(),
  publishedAt: startTimeSchema,
});

export const newsInputSchema = z.discriminatedUnion('kind', [
  postInputSchema.extend({ kind: z.literal('article'), body: createTextSchema({ ...longTextOptions, minLength: 1 }) }),
  postInputSchema.extend({
    kind: z.literal('video'),
    body: createTextSchema(longTextOptions).nullish(),
    videoUrl: createParsedTextSchema(parseVideoId, 'video_url_invalid').transform(videoId => ({ videoId })),
  }),
]);

export const landmarkInputSchema = z.object({
  name: createTextSchema({ minLength: 2, maxLength: 80 }),
  guide: createTextSchema({ ...longTextOptions, minLength: 1 }),
  photos: createPhotoUrlsSchema(10).default([]),
  coordinates: createParsedTextSchema(parseCoordinates, 'coordinates_invalid').meta({
    description: 'A decimal pair, degrees-minutes-seconds or a map URL.',
  }),
  countryOverride: createParsedTextSchema(parseCountryCode, 'invalid')
    .nullish()
    .meta({ description: 'An ISO 3166-1 alpha-2 code that replaces the country of the coordinates.' }),
});

export const bannerInputSchema = targetingInputSchema.extend({
  imageUrl: z.string(),
  targetUrl: createParsedTextSchema(parseHttpsUrl, 'https_required'),
  title: createTextSchema({ maxLength: 40 }).nullish(),
  subtitle: createTextSchema({ maxLength: 70 }).nullish(),
  placement: bannerPlacementSchema,
  startsAt: startTimeSchema,
  endsAt: timestampInputSchema,
});

export const adminNewsQuerySchema = searchQuerySchema.extend({ kind: newsKindSchema.optional() });
export const adminBannerQuerySchema = newestFirstQuerySchema.extend({ placement: bannerPlacementSchema.optional() });

export const versionQuerySchema = z.object({
  version: z
    .string()
    .max(64)
    .optional()
    .meta({ description: "The entry's `version` when it was read. The update is refused if the entry has changed." }),
});

export const adminNewsPostSchema = newsPostSchema
  .extend(targetAreaSchema.shape)
  .extend({ videoUrl: z.string().nullable(), status: z.enum(['scheduled', 'published']), version: z.string() })
  .meta({ id: 'AdminNewsPost' });

export const adminLandmarkSchema = landmarkSchema
  .extend({ coordinates: z.string(), countryOverride: z.string().nullable(), version: z.string() })
  .meta({ id: 'AdminLandmark' });

export const adminBannerSchema = bannerSchema
  .extend(targetAreaSchema.shape)
  .extend({ status: z.enum(['scheduled', 'active', 'expired']), version: z.string() })
  .meta({ id: 'AdminBanner' });

export type TargetingInput = z.infer<typeof targetingInputSchema>;
export type TargetArea = z.infer<typeof targetAreaSchema>;
export type NewsInput = z.infer<typeof newsInputSchema>;
export type LandmarkInput = z.infer<typeof landmarkInputSchema>;
export type BannerInput = z.infer<typeof bannerInputSchema>;
export type AdminNewsQuery = z.infer<typeof adminNewsQuerySchema>;
export type AdminBannerQuery = z.infer<typeof adminBannerQuerySchema>;
export type AdminNewsPost = z.infer<typeof adminNewsPostSchema>;
export type AdminLandmark = z.infer<typeof adminLandmarkSchema>;
export type AdminBanner = z.infer<typeof adminBannerSchema>;
