import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/** Answers the app's requests. One that has no handler gets a 404 without a body. */
export const mockApi = new MockAdapter(axios);

beforeEach(() => mockApi.reset());

export function disconnectServer() {
  mockApi.reset();
  mockApi.onAny().networkError();
}

export function createPage(entries, nextCursor = null) {
  return { data: entries, nextCursor };
}

/** For `mockApi.onPost(path).reply(...createProblemReply(409, 'own_offer'))`. */
export function createProblemReply(status, code, errors) {
  return [status, { status, title: code, code, detail: code, errors }];
}

/** For `mockApi.onGet(path).reply(createPendingReply)`, which holds a screen in its loading state. */
export function createPendingReply() {
  return new Promise(() => {});
}

/** The parsed JSON bodies of the requests that the app sent to `url`. */
export function listRequestBodies(method, url) {
  return mockApi.history[method]
    .filter(request => request.url === url)
    .map(request => request.data && JSON.parse(request.data));
}

export function listIdempotencyKeys() {
  return mockApi.history.post.map(request => request.headers['idempotency-key']);
}

export function countGetRequests(url) {
  return mockApi.history.get.filter(request => request.url === url).length;
}

export function getLastQueryParams(url) {
  return mockApi.history.get.findLast(request => request.url === url).params;
}
