import { QueryClient } from '@tanstack/react-query';

import { invalidateEntity } from './invalidation';

describe('invalidateEntity', () => {
  it.each([
    ['rating', '/stores/{id}', true],
    ['rating', '/news', false],
    ['promotion', '/me', true],
    ['notification', '/stores', false],
  ])('after a change to a %s, marks %s as stale: %s', async (entity, pathTemplate, isInvalidated) => {
    const queryClient = new QueryClient();
    const queryKey = [pathTemplate, {}];
    queryClient.setQueryData(queryKey, {});

    await invalidateEntity(queryClient, entity);

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(isInvalidated);
  });
});
