import { randomUUID } from 'node:crypto';

import { visitorApi } from '../apiClient.ts';

/** Records a visitor's view from a new device, unless `member` or `fields` say otherwise. */
export function createVisit(store, { member, ...fields } = {}) {
  return (member?.api ?? visitorApi)
    .post(`/stores/${store.id}/visit`)
    .send({ deviceId: randomUUID(), ...fields })
    .expect(204);
}

export async function getAnalytics(owner, store, days = 7) {
  const { body: analytics } = await owner.api.get(`/stores/${store.id}/analytics`).query({ days }).expect(200);
  return analytics;
}
