import { describe, expect, it } from 'vitest';

import { groupsBySection } from './sections.ts';

const groups = Object.values(groupsBySection).flat();

describe('the vocabulary', () => {
  it('gives each group its own concept term', () => {
    const conceptTerms = groups.map(group => group.conceptTerm);

    expect(conceptTerms.filter((term, index) => conceptTerms.indexOf(term) < index)).toEqual([]);
  });

  it('has no empty phrase', () => {
    expect(groups.filter(group => group.phrases.some(phrase => phrase.text === ''))).toEqual([]);
  });
});
