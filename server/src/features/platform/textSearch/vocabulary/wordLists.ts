import { tokenizeText } from '../analyzer/tokenization.ts';

/** Parses a list of single words into their normalized spellings. */
export function parseWordSet(source: string): ReadonlySet<string> {
  return new Set(tokenizeText(source));
}

/** Parses a comma-separated list of concept names into their terms. */
export function parseConceptSet(source: string): ReadonlySet<string> {
  return new Set(source.split(',').map(name => `+${name.trim()}`));
}
