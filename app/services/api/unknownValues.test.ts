import { replaceUnknownValues } from './unknownValues';

describe('replaceUnknownValues', () => {
  it('returns a response that has only known values unchanged', () => {
    const store = { category: 'cafe', status: 'draft', missingFields: ['photos'], newField: 1 };

    expect(replaceUnknownValues('get /stores/{id}', store)).toEqual(store);
  });

  it('replaces a value that has a fallback', () => {
    expect(replaceUnknownValues('get /stores/{id}', { category: 'florist' })).toEqual({ category: 'other' });
  });

  it('removes an unknown value from a list of values', () => {
    const store = replaceUnknownValues('get /stores/{id}', { allowedActions: ['reserve', 'rate'] });

    expect(store.allowedActions).toEqual(['rate']);
  });

  it('removes a list entry whose value has no fallback', () => {
    const page = replaceUnknownValues('get /offers', { data: [{ discountType: 'bundle' }, { discountType: 'free' }] });

    expect(page.data).toEqual([{ discountType: 'free' }]);
  });

  it('removes an unknown variant of a union', () => {
    const page = replaceUnknownValues('get /map/markers', { data: [{ kind: 'route' }, { kind: 'cluster' }] });

    expect(page.data).toEqual([{ kind: 'cluster' }]);
  });

  it('makes a nullable field null', () => {
    const page = replaceUnknownValues('get /wallet/transactions', { data: [{ failureReason: 'disputed' }] });

    expect(page.data).toEqual([{ failureReason: null }]);
  });

  it('throws app_outdated when the whole response depends on the value', () => {
    expect(() => replaceUnknownValues('get /offers/{id}', { discountType: 'bundle' })).toThrow(
      expect.objectContaining({ code: 'app_outdated' }),
    );
  });
});
