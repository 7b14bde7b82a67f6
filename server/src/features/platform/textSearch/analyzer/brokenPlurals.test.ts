import { describe, expect, it } from 'vitest';

import { listNumberVariants } from './brokenPlurals.ts';

const PAIRS = [
  ['قاموس', 'قواميس'],
  ['ملعقه', 'ملاعق'],
  ['كرتونه', 'كراتين'],
  ['قلم', 'اقلام'],
];

describe('listNumberVariants', () => {
  it.each(PAIRS)('derives from %s its plural %s', (singular, plural) => {
    expect(listNumberVariants(singular)).toContain(plural);
  });

  it.each(PAIRS)('derives %s from its plural %s', (singular, plural) => {
    expect(listNumberVariants(plural)).toContain(singular);
  });
});
