import { BERLIN } from './stores.ts';
import { createUser } from './users.ts';

const PHONE_EDIT = { kind: 'phone', phone: '030 23125290' };
export const NEW_STORE = { name: 'Bab Touma Roastery', category: 'grocery', ...BERLIN };

export function postEdit(member, store, edit = PHONE_EDIT) {
  return member.api.post(`/stores/${store.id}/suggestions`).send(edit);
}

export function postNewStore(member, fields = {}) {
  return member.api.post('/suggestions').send({ ...NEW_STORE, ...fields });
}

/** Suggests `edit` as a new member, who is the result's `author`. */
export async function createEditSuggestion(store, edit) {
  const author = await createUser({ language: 'en' });
  const { body } = await postEdit(author, store, edit).expect(201);
  return { id: body.id, author };
}

export async function createNewStoreSuggestion(fields) {
  const author = await createUser({ language: 'en' });
  const { body } = await postNewStore(author, fields).expect(201);
  return { id: body.id, author };
}

export async function listReceivedSuggestions(owner) {
  const { body } = await owner.api.get('/me/received-suggestions').expect(200);
  return body.data;
}
