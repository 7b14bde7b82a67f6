import { describe, expect, it } from 'vitest';

import { listPronunciations } from './pronunciations.ts';

describe('listPronunciations', () => {
  it.each([
    ['English', 'knight', 'nayt'],
    ['English', 'bake', 'beyk'],
    ['English', 'picture', 'pictsher'],
    ['French', 'bordeaux', 'bordo'],
    ['French', 'noir', 'nwar'],
    ['Italian', 'ciao', 'tshao'],
  ])('respells the %s word %s as %s', (_, word, pronunciation) => {
    expect(listPronunciations(word)).toContain(pronunciation);
  });

  it('lists nothing for a word that is spelled as it sounds', () => {
    expect(listPronunciations('samir')).toEqual([]);
  });
});
