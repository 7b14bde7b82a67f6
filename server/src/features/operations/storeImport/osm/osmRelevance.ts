import { hasSenseIn, segmentClauses } from '../../../platform/textSearch/analyzer/segmentation.ts';
import { type Listing, truncateValue } from '../listings.ts';
import { hasArabicScript } from '../names.ts';
import { ARAB_CUISINES, ARAB_DISHES, UNCERTAIN_CUISINES } from './cuisines.ts';
import { findTrade, isMosque } from './osmCategories.ts';
import type { Tags } from './osmParsing.ts';

const ARAB_NAME_PATTERN = /^(?:al|el|abu|abou)[ -]|\b(?:arab|halal|habibi|falafel|s?c?haw[ae]rma)/i;
/** Two of each fit the 40 characters of a specialty. */
const MAX_LABEL_COUNT = 2;

/** A shop has the origin of its goods where a restaurant has a cuisine. */
function hasCuisine({ cuisine = '', origin = '' }: Tags, pattern: string): boolean {
  return new RegExp(`(?:^|[;,])[ _]*(?:${pattern})`, 'i').test(`${cuisine};${origin}`);
}

function listLabels(tags: Tags, patternsByLabel: Record<string, string>): string[] {
  return Object.entries(patternsByLabel)
    .filter(([, pattern]) => hasCuisine(tags, pattern))
    .map(([label]) => label)
    .slice(0, MAX_LABEL_COUNT);
}

/** Returns a specialty such as مطبخ لبناني، فلافل, or an empty string if the cuisine is not Arab. */
export function describeArabCuisine(tags: Tags): string {
  const adjectives = listLabels(tags, ARAB_CUISINES).join(' و');
  const dishes = listLabels(tags, ARAB_DISHES).join(' و');
  return [adjectives && `${tags.cuisine ? 'مطبخ' : 'متجر'} ${adjectives}`, dishes].filter(Boolean).join('، ');
}

export function isArabicSpoken(tags: Tags): boolean {
  const languages = [tags.language, tags.languages, tags.spoken_languages].join(';');
  return (tags['language:ar'] ?? 'no') !== 'no' || /\b(?:ar|arabic|arabisch|arabe)\b/i.test(languages);
}

/** In OpenStreetMap, `yes` says only that some of the offer is halal. */
export function readHalal(tags: Tags): Listing['fields']['halal'] {
  switch ((tags['diet:halal'] ?? tags.halal)?.toLowerCase()) {
    case 'only':
      return 'all';
    case 'yes':
    case 'limited':
      return 'partial';
    case 'no':
      return 'no';
    default:
      return null;
  }
}

function hasArabName({ name = '', 'name:ar': arabicName = '' }: Tags): boolean {
  return (
    hasArabicScript(name + arabicName) ||
    ARAB_NAME_PATTERN.test(name) ||
    segmentClauses(truncateValue(name))
      .flat()
      .some(segment => hasSenseIn(segment, 'arabOrigins'))
  );
}

/** Chains and Turkish or Indian restaurants have halal tags too, and "Al Parco" is Italian, so those wait for review. */
export function classifyElement(tags: Tags): Pick<Listing, 'outcome' | 'problems'> {
  if (!findTrade(tags)) {
    return { outcome: 'skipped', problems: [{ code: 'not_relevant' }] };
  }
  const hasArabCuisine = describeArabCuisine(tags) !== '';
  // On a gym or a hotel, a cuisine can be left over from the previous tenant.
  if (hasArabCuisine && !tags.amenity && !tags.shop && (tags.leisure ?? tags.tourism)) {
    return {
      outcome: 'review',
      problems: [{ code: 'trade_uncertain', value: truncateValue(tags.leisure ?? tags.tourism ?? '') }],
    };
  }
  if (hasArabCuisine || isArabicSpoken(tags) || isMosque(tags)) {
    return { outcome: 'new', problems: [] };
  }
  if (hasCuisine(tags, UNCERTAIN_CUISINES)) {
    return {
      outcome: 'review',
      problems: [{ code: 'cuisine_uncertain', value: truncateValue(tags.cuisine ?? tags.origin ?? '') }],
    };
  }
  if ((readHalal(tags) ?? 'no') !== 'no' || tags.butcher === 'halal' || hasCuisine(tags, 'halal')) {
    return { outcome: 'review', problems: [{ code: 'halal_only' }] };
  }
  return hasArabName(tags)
    ? { outcome: 'review', problems: [{ code: 'name_only' }] }
    : { outcome: 'skipped', problems: [{ code: 'not_relevant' }] };
}
