import { visitorApi } from './apiClient.ts';
import { BERLIN } from './factories/stores.ts';

/** Returns the body of a visitor's successful request, whose origin is BERLIN unless `query` has another. */
export async function fetchNearby(path, query) {
  const { body } = await visitorApi
    .get(path)
    .query({ ...BERLIN, ...query })
    .expect(200);
  return body;
}
