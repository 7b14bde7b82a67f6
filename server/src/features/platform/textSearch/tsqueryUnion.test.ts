import { describe, expect, it } from 'vitest';

import { excludeTerms, matchAll, matchAny, matchAnyTerm } from './tsquery.ts';
import { matchUnion } from './tsqueryUnion.ts';

const [chicken, halal, delivery] = [['+chicken', 'دجاج'], ['+halal'], ['+delivery']].map(matchAnyTerm);

describe('matchUnion', () => {
  it('omits a tsquery that is stricter than another', () => {
    expect(matchUnion([matchAll([matchAll([chicken, halal]), delivery]), matchAll([chicken, halal])])).toBe(
      "('+halal' & ('+chicken' | 'دجاج'))",
    );
  });

  it('omits a tsquery that allows fewer spellings than another', () => {
    expect(matchUnion([matchAll([matchAnyTerm(['دجاج']), halal]), matchAll([chicken, halal])])).toBe(
      "('+halal' & ('+chicken' | 'دجاج'))",
    );
  });

  it('names the terms that all tsqueries share once', () => {
    expect(matchUnion([matchAll([chicken, halal]), matchAll([chicken, delivery])])).toBe(
      "(('+chicken' | 'دجاج') & ('+delivery' | '+halal'))",
    );
  });

  it('ignores exclusions', () => {
    expect(matchUnion([matchAll([halal, ...excludeTerms(['+alcohol'])])])).toBe("'+halal'");
  });

  it('omits only those alternatives of a tsquery that are stricter than another', () => {
    const pairs = matchAny([matchAll([chicken, halal]), matchAll([halal, delivery])]);

    expect(matchUnion([pairs, chicken])).toBe("(('+chicken' | 'دجاج') | ('+delivery' & '+halal'))");
  });
});
