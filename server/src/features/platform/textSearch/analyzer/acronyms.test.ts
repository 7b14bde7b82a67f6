import { describe, expect, it } from 'vitest';

import { listAcronyms } from './acronyms.ts';

describe('listAcronyms', () => {
  it('joins consecutive letter names', () => {
    expect(listAcronyms(['مطعم', 'كي', 'اف', 'سي'])).toEqual(['kfc']);
  });

  it('ends an acronym at any other word', () => {
    expect(listAcronyms(['اتش', 'اند', 'ام'])).toEqual(['h', 'm']);
  });

  it('lists each reading of an ambiguous letter name', () => {
    expect(listAcronyms(['بي', 'سي'])).toEqual(['bc', 'pc']);
  });
});
