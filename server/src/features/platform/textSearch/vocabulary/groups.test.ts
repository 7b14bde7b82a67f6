import { describe, expect, it } from 'vitest';

import { mergeGroups, parseGroups } from './groups.ts';

describe('parseGroups', () => {
  it('nests groups by indentation', () => {
    const groups = parseGroups('cafe', 'مشروب | drink\n  شاي | tea\n    كرك | karak\n  عصير | fruit juice');

    expect(groups.map(group => [...group.broaderGroups, group].map(({ conceptTerm }) => conceptTerm))).toEqual([
      ['+drink'],
      ['+drink', '+tea'],
      ['+drink', '+tea', '+karak'],
      ['+drink', '+fruit_juice'],
    ]);
  });

  it('binds a phrase in parentheses to the category', () => {
    const [group] = parseGroups('cafe', 'شاي, (جاي) | tea');

    expect(group.phrases.map(phrase => phrase.isCategoryBound)).toEqual([false, true, false]);
  });

  it('rejects a line without a Latin phrase', () => {
    expect(() => parseGroups('cafe', 'شاي')).toThrow('has no phrase after "|"');
  });
});

describe('mergeGroups', () => {
  function mergeIntoCafe(source) {
    const groupsBySection = { cafe: parseGroups('cafe', 'شاي | tea'), grocery: [] };
    mergeGroups(groupsBySection, parseGroups('grocery', source));
    return groupsBySection.cafe;
  }

  it('adds the new phrases of an existing concept', () => {
    const [tea] = mergeIntoCafe('شاي | tea, tee');

    expect(tea.phrases.map(phrase => phrase.text)).toEqual(['شاي', 'tea', 'tee']);
  });

  it('puts a narrower group in the section of its broader one', () => {
    const [tea, lipton] = mergeIntoCafe('شاي | tea\n  ليبتون | lipton');

    expect(lipton).toMatchObject({ section: 'cafe', broaderGroups: [tea] });
  });
});
