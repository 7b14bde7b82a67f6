import supertest from 'supertest';

import { server } from './testServer.ts';

export const visitorApi = supertest.agent(server.url);

export function createMemberApi(token) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}
