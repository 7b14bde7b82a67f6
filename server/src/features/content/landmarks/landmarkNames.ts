import type { Database } from '../../../database/connection.ts';
import type { Coordinates } from '../../../input/coordinates.ts';
import { memoizeByText } from '../../../memoization.ts';
import { buildChord } from '../../discovery/storeSearch/distance.ts';
import { analyzeName, createNameMatcher } from '../../platform/textSearch/nameMatching.ts';

/** The number of the nearest landmarks that a text searches. */
const MAX_CANDIDATE_COUNT = 300;

const getAnalysis = memoizeByText(analyzeName);

export async function findLandmarkIdsByName(database: Database, origin: Coordinates, text: string): Promise<string[]> {
  const landmarks = await database
    .selectFrom('landmarks')
    .select(['id', 'name'])
    .orderBy(buildChord('landmarks.position', origin))
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  const isMatch = createNameMatcher(text);
  return landmarks.filter(({ name }) => isMatch(getAnalysis(name))).map(({ id }) => id);
}
