import { describe, expect, it } from 'vitest';

import { splitCompound } from './compounds.ts';

const isKnownWord = word => ['handy', 'reparatur', 'auto', 'haus', 'autohaus'].includes(word);

describe('splitCompound', () => {
  it('splits into two known words', () => {
    expect(splitCompound('handyreparatur', isKnownWord)).toEqual(['handy', 'reparatur']);
  });

  it('splits off one long known word', () => {
    expect(splitCompound('uhrenreparatur', isKnownWord)).toEqual(['uhren', 'reparatur']);
  });

  it('does not split off one short known word', () => {
    expect(splitCompound('autogramm', isKnownWord)).toEqual(['autogramm']);
  });

  it('leaves a known compound whole', () => {
    expect(splitCompound('autohaus', isKnownWord)).toEqual(['autohaus']);
  });

  it('splits off a final number', () => {
    expect(splitCompound('iphone15', () => false)).toEqual(['iphone', '15']);
  });

  it('keeps a final Arabizi digit', () => {
    expect(splitCompound('halla2', () => false)).toEqual(['halla2']);
  });
});
