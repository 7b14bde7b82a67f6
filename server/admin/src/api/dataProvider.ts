import type { DataProvider, GetListParams, GetListResult, RaRecord } from 'react-admin';

import { sendRequest } from './httpClient.ts';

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

function rejectBulkOperation(resource: string): never {
  throw new Error(`The API has no bulk operations on ${resource}`);
}

export const dataProvider: DataProvider = {
  getList,
  getOne: async (resource, { id }) => ({
    data: await sendRequest('GET', `${API_PATH}/${resource}/${encodeURIComponent(id)}`),
  }),
  create: async (resource, { data }) => ({
    data: await sendRequest('POST', `${API_PATH}/${resource}`, { body: data }),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendRequest('PUT', `${API_PATH}/${resource}/${id}`, { body: data }),
  }),
  async delete(resource, { id, previousData }) {
    await sendRequest('DELETE', `${API_PATH}/${resource}/${id}`);
    return { data: previousData as NonNullable<typeof previousData> };
  },
  getMany: rejectBulkOperation,
  getManyReference: rejectBulkOperation,
  updateMany: rejectBulkOperation,
  deleteMany: rejectBulkOperation,
};
