import { LinkifyIt } from 'linkify-it';
import arabicEntries from 'naughty-words/ar.json' with { type: 'json' };
import germanEntries from 'naughty-words/de.json' with { type: 'json' };
import englishEntries from 'naughty-words/en.json' with { type: 'json' };

import { isArabicWord, normalizeText } from '../textSearch/analyzer/normalization.ts';

export interface Finding {
  reason: 'link' | 'listed_word';
  matches: string[];
}

/** Entries of the lists that are also names, brands, clothing sizes or everyday words in one of the languages. */
const EXEMPT_ENTRIES = new Set(
  [
    'فرج,مبادل,حلمة,ثدي,قضيب,مص,لحس,لعق,شهوة',
    'bimbo,mufti,möse,nippel,rosette,schiesser,vögeln',
    'big black,butt,dick,escort,jelly donut,kinky,lolita,nipple,nipples,nude,panties,panty,s&m,suck,sucks,tied up,twinkie,xx,xxx',
  ].flatMap(line => line.split(',')),
);

const ARABIC_PREFIXES = ['ال', 'و', 'وال', 'يا'];
/** With a prefix, a shorter entry spells other words, such as the name ألكس. */
const MIN_PREFIXED_LENGTH = 4;

function listSpellings(entry: string): string[] {
  const prefixes = isArabicWord(entry) && entry.length >= MIN_PREFIXED_LENGTH ? ARABIC_PREFIXES : [];
  return [entry, ...prefixes.map(prefix => prefix + entry)];
}

const LISTED_PHRASES = new Set(
  [...arabicEntries, ...germanEntries, ...englishEntries]
    .filter(entry => !EXEMPT_ENTRIES.has(entry))
    .map(normalizeText)
    .filter(entry => entry !== '')
    .flatMap(listSpellings),
);
const PHRASE_WORD_COUNTS = [1, 2, 3];

/** linkify-it finds a bare domain only under the oldest generic and the country-code top-level domains. */
const EXTRA_TOP_LEVEL_DOMAINS = [
  'app',
  'click',
  'club',
  'link',
  'live',
  'online',
  'site',
  'store',
  'top',
  'vip',
  'xyz',
];
const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(EXTRA_TOP_LEVEL_DOMAINS, true);

/** A full stop without a following space, as in "good.It was". */
const JOINED_SENTENCES_PATTERN = /^\p{L}+\.\p{Lu}\p{Ll}$/u;

function listLinks(text: string): string[] {
  const matches = linkify.match(text.normalize('NFKC').replace(/\p{Cf}/gu, '')) ?? [];
  return matches.map(match => match.raw).filter(link => !JOINED_SENTENCES_PATTERN.test(link));
}

function listOffensivePhrases(text: string): string[] {
  const words = normalizeText(text).split(' ');
  return words
    .flatMap((_word, index) => PHRASE_WORD_COUNTS.map(wordCount => words.slice(index, index + wordCount).join(' ')))
    .filter(phrase => LISTED_PHRASES.has(phrase));
}

/** A finding only asks for moderation: it is never a reason to refuse `text`. */
export function screenText(text: string): Finding[] {
  const findings: Finding[] = [
    { reason: 'listed_word', matches: [...new Set(listOffensivePhrases(text))] },
    { reason: 'link', matches: [...new Set(listLinks(text))] },
  ];
  return findings.filter(finding => finding.matches.length > 0);
}
