import type { StoreCategory } from '../../../../database/tables.js';
import { tokenizeText } from '../analyzer/tokenization.ts';

const SHARED_SECTIONS = [
  'attributes',
  'impliedAttributes',
  'arabOrigins',
  'otherOrigins',
  'facts',
  'filters',
  'places',
] as const;

/** A list of groups: one for each category, and the shared ones, whose words any store can use. */
export type Section = StoreCategory | (typeof SHARED_SECTIONS)[number];

interface Phrase {
  text: string;
  /** Written in parentheses: the phrase has this meaning only in a store of the group's category. */
  isCategoryBound: boolean;
}

/** Phrases that mean the same. */
export interface Group {
  /** Stands for every phrase of the group in the index and in queries. No word can equal it. */
  conceptTerm: string;
  section: Section;
  phrases: Phrase[];
  /** The groups that this one is indented under, broadest first. */
  broaderGroups: Group[];
}

const INDENT_WIDTH = 2;
const CONCEPT_MARKER = '+';

export const PREPARED_FOOD_SECTIONS: ReadonlySet<Section | null> = new Set([
  'restaurant',
  'cafe',
  'bakery_sweets',
] as const);

/** The categories whose stores have practitioners and clients, not products. */
export const SERVICE_SECTIONS: ReadonlySet<Section | null> = new Set([
  'health',
  'legal_translation',
  'education',
  'travel_shipping',
  'home_services',
  'community',
] as const);

export function isConceptTerm(term: string): boolean {
  return term.startsWith(CONCEPT_MARKER);
}

export function isSharedSection(section: Section): boolean {
  return SHARED_SECTIONS.some(sharedSection => sharedSection === section);
}

/** Parses a data file, in which each line is `Arabic, phrases | Latin, phrases`. */
export function parseGroups(section: Section, source: string): Group[] {
  const groups: Group[] = [];
  let path: Group[] = [];

  for (const line of source.split('\n').filter(sourceLine => sourceLine !== '')) {
    const firstLatinPhrase = /\|([^,]+)/.exec(line)?.[1];
    if (firstLatinPhrase === undefined) {
      throw new Error(`A line of vocabulary section ${section} has no phrase after "|": ${line}`);
    }

    const group: Group = {
      conceptTerm: CONCEPT_MARKER + tokenizeText(firstLatinPhrase).join('_'),
      section,
      phrases: line.split(/[,|]/).map(text => ({ text: text.trim(), isCategoryBound: text.includes('(') })),
      broaderGroups: path.slice(0, line.search(/\S/) / INDENT_WIDTH),
    };
    groups.push(group);
    path = [...group.broaderGroups, group];
  }
  return groups;
}

/**
 * Adds the groups of a file in `data/products`. A group whose concept exists adds its phrases to that one, in whichever
 * section it is. A new group joins the section of the group that it is indented under.
 */
export function mergeGroups(groupsBySection: Record<Section, Group[]>, addedGroups: Group[]): void {
  const groupsByConcept = new Map(
    Object.values(groupsBySection)
      .flat()
      .map(group => [group.conceptTerm, group]),
  );

  for (const group of addedGroups) {
    const existingGroup = groupsByConcept.get(group.conceptTerm);
    if (existingGroup) {
      const existingTexts = existingGroup.phrases.map(phrase => phrase.text);
      existingGroup.phrases.push(...group.phrases.filter(phrase => !existingTexts.includes(phrase.text)));
      continue;
    }
    const parent = groupsByConcept.get(group.broaderGroups.at(-1)?.conceptTerm ?? '');
    const newGroup = parent
      ? { ...group, section: parent.section, broaderGroups: [...parent.broaderGroups, parent] }
      : group;
    groupsBySection[newGroup.section].push(newGroup);
    groupsByConcept.set(newGroup.conceptTerm, newGroup);
  }
}
