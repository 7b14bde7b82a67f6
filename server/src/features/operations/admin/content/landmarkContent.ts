import { iso1A2Code } from '@rapideditor/country-coder';
import type { Selectable } from 'kysely';

import type { Landmarks } from '../../../../database/tables.js';
import { createFieldError } from '../../../../http/apiError.ts';
import { fetchNewestFirstPage } from '../../../../http/pagination.ts';
import type { Coordinates } from '../../../../input/coordinates.ts';
import { formatCoordinates } from '../../../../input/pastedCoordinates.ts';
import { toLandmarkResponse } from '../../../content/landmarks/landmarkQueries.ts';
import { resolvePhotoIds } from '../../../platform/media/photoIds.ts';
import { buildWordCondition, type SearchQuery, searchQuerySchema } from '../listSearch.ts';
import type { ContentType } from './contentRoutes.ts';
import { type AdminLandmark, adminLandmarkSchema, type LandmarkInput, landmarkInputSchema } from './schemas.ts';

function findCountry({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat]);
}

export const landmarkContent: ContentType<Selectable<Landmarks>, SearchQuery, LandmarkInput, AdminLandmark> = {
  entityName: 'Landmark',
  path: '/admin/api/landmarks',
  tableName: 'landmarks',
  targetType: 'landmark',
  querySchema: searchQuerySchema,
  inputSchema: landmarkInputSchema,
  entrySchema: adminLandmarkSchema,

  listRows(database, { q, ...pageQuery }) {
    const query = database.selectFrom('landmarks').selectAll();
    return fetchNewestFirstPage(q ? query.where(buildWordCondition('namePrefixes', q)) : query, 'landmarks', pageQuery);
  },

  findRow: (database, id) => database.selectFrom('landmarks').selectAll().where('id', '=', id).executeTakeFirst(),

  async saveRow(
    transaction,
    { user, now },
    { name, guide, photos, coordinates, countryOverride },
    id,
    currentLandmark,
  ) {
    const country = countryOverride ?? findCountry(coordinates);
    if (!country) {
      throw createFieldError(
        'coordinates',
        'coordinates_invalid',
        'coordinates are in no country, and countryOverride is absent',
      );
    }

    const photoIds = await resolvePhotoIds(transaction, photos, {
      uploaderId: user.id,
      currentIds: currentLandmark?.photoIds,
    });

    const columns = { name, guide, ...coordinates, country, photoIds };
    const write = currentLandmark
      ? transaction.updateTable('landmarks').set(columns).where('id', '=', currentLandmark.id).returningAll()
      : transaction
          .insertInto('landmarks')
          .values({ ...columns, id, createdAt: now })
          .returningAll();
    return write.executeTakeFirstOrThrow();
  },

  getTitle: landmark => landmark.name,

  toEntry: ({ baseUrl }, landmark) => ({
    ...toLandmarkResponse(baseUrl, landmark),
    coordinates: formatCoordinates(landmark),
    countryOverride: landmark.country === findCountry(landmark) ? null : landmark.country,
  }),
};
