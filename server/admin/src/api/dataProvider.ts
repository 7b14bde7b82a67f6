import type { DataProvider, GetListParams, GetListResult, RaRecord } from 'react-admin';

import { hasErrorCode, sendRequest } from './httpClient.ts';

const API_PATH = '/admin/api';

/** react-admin numbers its pages and loads them in order, while the API takes the cursor of the previous page. */
const cursorsByPage = new Map<string, string | null>();

async function getList<Entry extends RaRecord>(
  resource: string,
  { filter, pagination }: GetListParams,
): Promise<GetListResult<Entry>> {
  const { page = 1, perPage = 20 } = pagination ?? {};
  const listPath = `${API_PATH}/${resource}?${new URLSearchParams({ ...filter, limit: perPage })}`;
  const cursor = cursorsByPage.get(`${page} ${listPath}`);

  const { data, nextCursor } = await sendRequest<{ data: Entry[]; nextCursor: string | null }>(
    'GET',
    cursor ? `${listPath}&cursor=${cursor}` : listPath,
  );
  cursorsByPage.set(`${page + 1} ${listPath}`, nextCursor);
  return { data, pageInfo: { hasNextPage: nextCursor !== null, hasPreviousPage: page > 1 } };
}

/** An entry that is already gone, as after a lost response, counts as deleted. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

function rejectBulkOperation(resource: string): never {
  throw new Error(`The API has no bulk operations on ${resource}`);
}

export const dataProvider: DataProvider = {
  getList,
  getOne: async (resource, { id }) => ({
    data: await sendRequest('GET', `${API_PATH}/${resource}/${encodeURIComponent(id)}`),
  }),
  create: async (resource, { data, meta }) => ({
    data: await sendRequest('POST', `${API_PATH}/${resource}`, { body: data, idempotencyKey: meta?.idempotencyKey }),
  }),
  async update(resource, { id, data, previousData }) {
    const query = previousData?.version ? `?version=${previousData.version}` : '';
    return { data: await sendRequest('PUT', `${API_PATH}/${resource}/${id}${query}`, { body: data }) };
  },
  async delete(resource, { id, previousData }) {
    await sendRequest('DELETE', `${API_PATH}/${resource}/${id}`).catch(ignoreNotFound);
    return { data: previousData as NonNullable<typeof previousData> };
  },
  getMany: rejectBulkOperation,
  getManyReference: rejectBulkOperation,
  updateMany: rejectBulkOperation,
  deleteMany: rejectBulkOperation,
};
