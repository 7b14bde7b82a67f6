import { femaleQualifiers, feminineForms } from '../vocabulary/data/facts.ts';
import { SERVICE_SECTIONS } from '../vocabulary/groups.ts';
import { parseWordSet } from '../vocabulary/wordLists.ts';
import { normalizeText } from './normalization.ts';
import type { Segment } from './segmentation.ts';
import { listWordForms } from './stemming.ts';

const FEMALE_QUALIFIERS = parseWordSet(femaleQualifiers);
const POSSESSIVES = parseWordSet('my, for, meine, meiner, für, ma, pour, la');
const plainFormByFeminineForm = new Map(
  feminineForms.split(',').map(pair => {
    const [feminineForm = '', plainForm = ''] = pair.trim().split(' ');
    return [normalizeText(feminineForm), plainForm];
  }),
);

/** The feminine endings of German professions, each with the plain one. */
const GERMAN_ENDINGS: [RegExp, string][] = [
  [/(?:ae?|ä)(rzt|lt)(?<=rzt|anw(?:ae?|ä)lt)in(?:nen)?$/, 'a$1'],
  [/(olog|op(?:ae?|ä)d)in(?:nen)?$/, '$1e'],
  [
    /((?:lehr|setz|tsch|berat|thek|ik|iat|train|schneid|meist|pfleg|medizin)er|eur|fris(?:oe?|ö)r|peut|[gln]ist|graf|urg|notar)in(?:nen)?$/,
    '$1',
  ],
];

/** For the feminine form of a profession in lower case, returns the form that asks for anyone: zahnärztin gives zahnarzt. */
export function findPlainForm(word: string): string | undefined {
  const germanEnding = GERMAN_ENDINGS.find(([pattern]) => pattern.test(word));
  if (germanEnding) {
    return word.replace(...germanEnding);
  }
  return listWordForms(word)
    .map(form => plainFormByFeminineForm.get(form))
    .find(plainForm => plainForm !== undefined);
}

export function hasFeminineForm({ words }: Segment): boolean {
  return words.some(word => findPlainForm(word.token) !== undefined);
}

/** Whether `segment` is the "female" of "female doctor". Beside a hairdresser or a dress, the word names the customers. */
export function isFemaleQualifier({ words }: Segment, clause: Segment[]): boolean {
  return (
    words.every(word => FEMALE_QUALIFIERS.has(word.text)) &&
    !followsPossessive(words, clause) &&
    clause.some(({ senses }) => senses.some(({ group }) => SERVICE_SECTIONS.has(group.section)))
  );
}

/** In "ein Arzt für meine Frau", the woman is the patient. */
function followsPossessive(words: Segment['words'], clause: Segment[]): boolean {
  const previousSegment = clause[clause.findIndex(segment => segment.words === words) - 1];
  return previousSegment?.words.some(word => POSSESSIVES.has(word.text)) ?? false;
}
