import { visitorApi } from '../apiClient.ts';
import { runQueuedJobs } from '../testServer.ts';
import { receiveMailedCode } from './users.ts';

export function postSignIn(email, password) {
  return visitorApi.post('/auth/login').send({ email, password });
}

export async function requestResetCode(email) {
  // A queued verification mail must arrive first, so that the reset mail is the newest.
  await runQueuedJobs();
  await visitorApi.post('/auth/forgot').send({ email }).expect(204);
  return receiveMailedCode(email);
}

export function postReset(email, code, password = 'another horse') {
  return visitorApi.post('/auth/reset').send({ email, code, password });
}

export async function resetPasswordByMail(email, password) {
  await postReset(email, await requestResetCode(email), password).expect(204);
}
