import { describe, expect, it } from 'vitest';

import { analyzeName, createNameMatcher } from './nameMatching.ts';

describe('createNameMatcher', () => {
  it.each([
    ['Eiffelturm', 'برج إيفل'],
    ['Brandenburger Tor', 'بوابة براندنبورغ'],
    ['Tempelhof Park', 'حديقة تمبلهوف'],
  ])('matches %s to %s', (text, name) => {
    expect(createNameMatcher(text)(analyzeName(name))).toBe(true);
  });

  it('does not match another name of the same kind', () => {
    expect(createNameMatcher('Fernsehturm')(analyzeName('برج إيفل'))).toBe(false);
  });
});
