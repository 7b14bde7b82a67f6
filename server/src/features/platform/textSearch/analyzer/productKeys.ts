import { computeSha256 } from '../../../../hashing.ts';
import { extractSizes } from './sizes.ts';
import { formatSize } from './sizeSegments.ts';
import { removeArticle, stemWord } from './stemming.ts';
import { tokenizeText } from './tokenization.ts';

const KEY_MARKER = '#';
const KEY_LENGTH = 12;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
/** GS1 leaves the codes that start with 2 to each shop, so they identify no product elsewhere. */
const IN_STORE_CODE_PATTERN = /^(?:0?2\d{11}|2\d{12}|[02]\d{7}|0{6}\d+)$/;

/** Ignores the order of the words, their articles and endings, and how the size is written. */
function normalizeTitle(title: string): string {
  const { sizes, remainingText } = extractSizes(title);
  const stems = tokenizeText(remainingText).map(word => stemWord(removeArticle(word)));
  // A title of only symbols has no words.
  const words = stems.length > 0 ? stems : [remainingText.trim()];
  return [...new Set([...words, ...sizes.map(formatSize)])].sort().join(' ');
}

/** Two items that share one of these terms are the same product: by words and size, or by barcode. */
export function listProductKeys({ title, barcode }: { title: string; barcode: string | null }): string[] {
  const isGtin = barcode !== null && GTIN_PATTERN.test(barcode) && !IN_STORE_CODE_PATTERN.test(barcode);
  const identities = isGtin ? [normalizeTitle(title), barcode.padStart(14, '0')] : [normalizeTitle(title)];
  return identities.map(identity => KEY_MARKER + computeSha256(identity).slice(0, KEY_LENGTH));
}
