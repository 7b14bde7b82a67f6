import { createProblemReply, mockApi } from '../../../test/mockApi';
import { createApiClient } from './apiClient';

function createClient(overrides = {}) {
  const options = {
    baseUrl: 'https://api.example.com',
    getToken: () => 'token-1',
    onTokenRejected: jest.fn(),
    onEmailUnverified: jest.fn(),
    ...overrides,
  };
  return { api: createApiClient(options), ...options };
}

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

describe('API client', () => {
  it('sends the bearer token', async () => {
    mockApi.onGet('/me').reply(200, {});

    await createClient().api.get('/me', {});

    expect(mockApi.history.get[0].headers.Authorization).toBe('Bearer token-1');
  });

  it('encodes a path parameter', async () => {
    mockApi.onGet().reply(200, {});

    await createClient().api.get('/stores/{id}', { path: { id: '../me' } });

    expect(mockApi.history.get[0].url).toBe('/stores/..%2Fme');
  });

  it('rejects with the code and the field errors of a problem', async () => {
    const fieldErrors = [{ path: 'name', code: 'required' }];
    mockApi.onPost('/stores').reply(...createProblemReply(422, 'validation_failed', fieldErrors));

    const request = createClient().api.post('/stores', { body: {} });

    await expect(request).rejects.toMatchObject({ code: 'validation_failed', fieldErrors });
  });

  it('reports an unreachable server as network_failure', async () => {
    mockApi.onGet('/me').networkError();

    await expect(createClient().api.get('/me', {})).rejects.toMatchObject({ code: 'network_failure' });
  });

  it("reports a proxy's error page as service_unavailable", async () => {
    mockApi.onGet('/me').reply(502, '<h1>Bad Gateway</h1>');

    await expect(createClient().api.get('/me', {})).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('resolves the deletion of an entity that is already gone', async () => {
    mockApi.onDelete('/items/item-1').reply(...createProblemReply(404, 'not_found'));

    await expect(createClient().api.delete('/items/{id}', { path: { id: 'item-1' } })).resolves.toBeUndefined();
  });

  it("rejects a deletion that gets a proxy's 404 page", async () => {
    mockApi.onDelete('/items/item-1').reply(404, '<h1>Not Found</h1>');

    const request = createClient().api.delete('/items/{id}', { path: { id: 'item-1' } });

    await expect(request).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('times out after 15 seconds', async () => {
    mockApi.onGet('/me').reply(rejectOnAbort);
    const onError = jest.fn();

    createClient().api.get('/me', {}).catch(onError);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('lets an upload exceed 15 seconds while it makes progress', async () => {
    mockApi.onPost('/media').reply(request => {
      setTimeout(() => request.onUploadProgress({ progress: 0.5 }), 10_000);
      return rejectOnAbort(request);
    });
    const onError = jest.fn();

    createClient()
      .api.uploadPhoto({ uri: 'file:///1.jpg', name: '1.jpg', type: 'image/jpeg' }, { onProgress: jest.fn() })
      .catch(onError);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(onError).not.toHaveBeenCalled();
  });

  it('ignores a 401 for a token that has since been replaced', async () => {
    mockApi.onGet('/me').reply(...createProblemReply(401, 'unauthenticated'));
    const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
    const { api, onTokenRejected } = createClient({ getToken });

    await api.get('/me', {}).catch(() => {});

    expect(onTokenRejected).not.toHaveBeenCalled();
  });
});
