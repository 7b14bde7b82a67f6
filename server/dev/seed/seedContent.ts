import { saveImage } from '../../src/features/platform/media/uploads.ts';
import { type DemoBanner, demoBanners } from './data/demoBanners.ts';
import { demoNews, type DemoPost } from './data/demoNews.ts';
import { berlinLandmarks } from './data/landmarks/berlinLandmarks.ts';
import type { DemoLandmark } from './data/landmarks/demoLandmark.ts';
import { otherCityLandmarks } from './data/landmarks/otherCityLandmarks.ts';
import { renderBannerPicture } from './pictures/renderBannerPicture.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededUsers } from './seedUsers.ts';

const HOUR_MS = 60 * 60 * 1000;
const BANNER_DURATION_HOURS = 365 * 24;
const PARAGRAPH_SEPARATOR = '\n\n';

function addHours(date: Date, hourCount: number): Date {
  return new Date(date.getTime() + hourCount * HOUR_MS);
}

async function seedLandmark(context: SeedContext, adminId: string, landmark: DemoLandmark): Promise<void> {
  const { picture, paragraphs, ...columns } = landmark;
  const photoIds = [await context.savePicture(adminId, picture)];
  await context.database
    .insertInto('landmarks')
    .values({ ...columns, photoIds, guide: paragraphs.join(PARAGRAPH_SEPARATOR) })
    .execute();
}

async function seedPost(context: SeedContext, adminId: string, post: DemoPost): Promise<void> {
  const { picture, paragraphs, ageHours, ...columns } = post;
  await context.database
    .insertInto('newsPosts')
    .values({
      ...columns,
      kind: post.videoId ? 'video' : 'article',
      body: paragraphs.join(PARAGRAPH_SEPARATOR),
      imageId: await context.savePicture(adminId, picture),
      publishedAt: addHours(context.now, -ageHours),
    })
    .execute();
}

async function seedBanner(context: SeedContext, adminId: string, banner: DemoBanner, ageHours: number): Promise<void> {
  const { picture, ...columns } = banner;
  const imageId = await saveImage(context, adminId, await renderBannerPicture(picture));
  const startsAt = addHours(context.now, -ageHours);
  await context.database
    .insertInto('banners')
    .values({ ...columns, imageId, startsAt, endsAt: addHours(startsAt, BANNER_DURATION_HOURS), createdAt: startsAt })
    .execute();
}

export async function seedContent(context: SeedContext, { adminId }: SeededUsers): Promise<void> {
  await Promise.all([
    ...[...berlinLandmarks, ...otherCityLandmarks].map(landmark => seedLandmark(context, adminId, landmark)),
    ...demoNews.map(post => seedPost(context, adminId, post)),
    ...demoBanners.map((banner, bannerIndex) => seedBanner(context, adminId, banner, bannerIndex + 1)),
  ]);
}
