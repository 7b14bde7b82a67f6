import { type Selectable, sql, type SqlBool } from 'kysely';

import type { Landmarks } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, mapPage, type Page } from '../../../http/pagination.ts';
import { detectTextDirection } from '../../../textDirection.ts';
import { buildChord, convertChordToKm, buildRadiusCondition } from '../../discovery/storeSearch/distance.ts';
import { buildLimitWithTies } from '../../discovery/storeSearch/tierQueries.ts';
import { buildCoverUrls, buildPhotoUrls } from '../../platform/media/mediaUrls.ts';
import { findLandmarkIdsByName } from './landmarkNames.ts';
import type { Landmark, LandmarkSearch, NearbyLandmark } from './schemas.ts';

const SUMMARY_COLUMNS = ['id', 'name', 'photoIds', 'lat', 'lng', 'country'] as const;
/** The number of characters from which a guide's script is detected. */
const GUIDE_SAMPLE_LENGTH = 500;

type LandmarkRow = Pick<Selectable<Landmarks>, (typeof SUMMARY_COLUMNS)[number] | 'guide'>;

function isArabicGuide(guide: string): boolean {
  return detectTextDirection(guide.slice(0, GUIDE_SAMPLE_LENGTH)) === 'rtl';
}

export function toLandmarkResponse(baseUrl: string, landmark: LandmarkRow): Landmark {
  return { ...landmark, ...buildPhotoUrls(baseUrl, landmark.photoIds), isGuideArabic: isArabicGuide(landmark.guide) };
}

export async function getLandmark({ database, baseUrl }: RequestContext, landmarkId: string): Promise<Landmark> {
  const landmark = await database
    .selectFrom('landmarks')
    .select([...SUMMARY_COLUMNS, 'guide'])
    .where('id', '=', landmarkId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Landmark', landmarkId));
  return toLandmarkResponse(baseUrl, landmark);
}

export async function listNearestLandmarks(
  { database, baseUrl }: RequestContext,
  { radius, q, limit, cursor, ...origin }: LandmarkSearch,
): Promise<Page<NearbyLandmark>> {
  const chord = buildChord('landmarks.position', origin);

  let query = database
    .selectFrom('landmarks')
    .select([...SUMMARY_COLUMNS, chord.as('chord'), sql<string>`left(guide, ${GUIDE_SAMPLE_LENGTH})`.as('guideSample')])
    .orderBy('chord')
    .modifyEnd(buildLimitWithTies(limit + 1));
  if (radius !== undefined) {
    query = query.where(buildRadiusCondition('landmarks.position', { ...origin, radius }));
  }
  if (q) {
    const landmarkIds = await findLandmarkIdsByName(database, origin, q);
    query = query.where(eb => eb('id', '=', eb.fn.any(eb.val(landmarkIds))));
  }
  if (cursor) {
    query = query.where(sql<SqlBool>`(${chord}, id) > (${cursor.chord}, ${cursor.id})`);
  }

  const rows = await database.selectFrom(query.as('nearest')).selectAll().orderBy('chord').orderBy('id').execute();
  const page = createPage(rows, limit, landmark => ({ chord: landmark.chord, id: landmark.id }));
  return mapPage(page, landmark => ({
    ...landmark,
    ...buildCoverUrls(baseUrl, landmark.photoIds),
    isGuideArabic: isArabicGuide(landmark.guideSample),
    distanceKm: convertChordToKm(landmark.chord),
  }));
}
