import { segmentText, type Segment, type Word } from './segmentation.ts';
import { splitQuerySizes } from './sizeSegments.ts';

/** Bounds the lookups and the tsquery of a very long text. */
const MAX_SEGMENT_COUNT = 8;

export interface QueryAnalysis {
  segments: Segment[];
  /** The words of `segments`. */
  words: Word[];
  /** Every word of the text, with its filler and particles. */
  typedWords: Word[];
  /** A text with filler is a sentence, in which other words may be irrelevant too. */
  hasFillerWords: boolean;
}

/** Segments a query and drops its filler. A query of nothing else is kept: it can be a name, or the start of a word. */
export function analyzeQuery(text: string): QueryAnalysis {
  const { sizeSegments, remainingText } = splitQuerySizes(text);
  const allSegments = [...segmentText(remainingText), ...sizeSegments];
  const contentSegments = allSegments.filter(({ kind }) => kind !== 'filler' && kind !== 'particle');
  const segments = (contentSegments.length > 0 ? contentSegments : allSegments).slice(0, MAX_SEGMENT_COUNT);
  return {
    segments,
    words: segments.flatMap(segment => segment.words),
    typedWords: allSegments.flatMap(segment => segment.words),
    hasFillerWords: allSegments.some(({ kind }) => kind === 'filler'),
  };
}
