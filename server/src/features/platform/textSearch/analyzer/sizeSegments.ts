import type { Segment } from './segmentation.ts';
import { extractSizes, parseCertainSize, type Size } from './sizes.ts';

/** Levantine shops write millilitres as ملم. A length in millimetres still matches itself. */
const MILLILITRE_PATTERN = /(?<=\p{N} ?)ملم/gu;

/** Equal sizes have one spelling: 1500ml for `1,5 l` and `لتر ونص`. */
export function formatSize({ amount, unit }: Size): string {
  return `${Math.round(amount * 1000)}${unit === 'kg' ? 'g' : 'ml'}`;
}

function toSegment(size: Size): Segment {
  const text = formatSize(size);
  const word = { text, token: text, headword: text, kind: 'vocabulary' as const, senses: [] };
  return { words: [word], kind: word.kind, senses: [] };
}

/** Returns a segment for each size in a query, and the rest of its text. */
export function splitQuerySizes(text: string): { sizeSegments: Segment[]; remainingText: string } {
  const { sizes, remainingText } = extractSizes(text.replace(MILLILITRE_PATTERN, 'مل'));
  return { sizeSegments: sizes.map(toSegment), remainingText: sizes.length > 0 ? remainingText : text };
}

/** Returns a segment for each size in a document. A multipack has its total and the size of one package. */
export function listSizeSegments(text: string): Segment[] {
  const { sizes } = extractSizes(text.replace(MILLILITRE_PATTERN, 'مل'));
  const packageSizes = sizes
    .filter(size => size.packCount > 1)
    .map(({ amount, unit, packCount }) => ({ amount: amount / packCount, unit }));
  const impliedSize = sizes.length === 0 ? parseCertainSize(text) : null;
  return (impliedSize ? [impliedSize] : [...sizes, ...packageSizes]).map(toSegment);
}
