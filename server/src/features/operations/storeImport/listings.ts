import type { ImportOutcome } from '../../../database/tables.js';
import { computeSha256 } from '../../../hashing.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { Coordinates } from '../../../input/coordinates.ts';
import { storeInputSchema } from '../../marketplace/stores/schemas.ts';
import { computeContactColumns } from '../../owner/storeManagement/storeColumns.ts';
import { normalizeText } from '../../platform/textSearch/analyzer/normalization.ts';
import { convertHours } from './hoursConversion.ts';
import type { ImportedFields, RowProblem } from './schemas.ts';

const TEXT_FIELDS = ['specialty', 'description', 'address'] as const;
const CONTACT_FIELDS = ['phone', 'whatsapp', 'website', 'instagram', 'facebook'] as const;
const MAX_QUOTED_LENGTH = 300;
/** Four decimals are about 10 m. */
const KEY_DECIMAL_COUNT = 4;

type ContactField = (typeof CONTACT_FIELDS)[number];

/** What one row of a file says about a store, before it is compared with the stored ones. */
export interface Listing {
  rowNumber: number;
  outcome: Extract<ImportOutcome, 'new' | 'review' | 'invalid' | 'skipped'>;
  /** The id that the file gives the store. */
  sourceId?: string;
  fields: ImportedFields;
  hoursText?: string;
  problems: RowProblem[];
}

export function truncateValue(text: string): string {
  return text.slice(0, MAX_QUOTED_LENGTH).toWellFormed();
}

export function getPosition({ lat, lng }: { lat?: number | null; lng?: number | null }): Coordinates | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** The source id of a row that has none: its name with its position, or else with its address. */
export function deriveSourceId(fields: ImportedFields): string {
  const position = getPosition(fields);
  const location = position
    ? [position.lat, position.lng].map(degrees => degrees.toFixed(KEY_DECIMAL_COUNT))
    : normalizeText(fields.address ?? '');
  return computeSha256(JSON.stringify([normalizeText(fields.name), location]));
}

function normalizeContact(field: ContactField, text: string, countryCode: string | null): string | null {
  try {
    return computeContactColumns({ [field]: storeInputSchema.shape[field].safeParse(text).data }, countryCode)[field];
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // A local number stays as it was typed until its row has a position.
    return countryCode === null && error.fieldErrors?.[0]?.code === 'phone_country_unknown' ? text : null;
  }
}

/** Of several values in one cell or tag, it returns the first that is valid. */
function findValidContact(field: ContactField, text: string, countryCode: string | null): string | undefined {
  const values = text.split(/[;؛\n]/, 5);
  const isNumber = field === 'phone' || field === 'whatsapp';
  return (isNumber ? values.flatMap(value => [...new Set([value, ...value.split(/[,،/|]/, 5)])]) : values)
    .map(value => normalizeContact(field, value, countryCode))
    .find(contact => contact !== null);
}

/** Returns `listing` with its values as they are stored. An invalid optional value is left out and named as a problem. */
export function cleanListing({ hoursText, ...listing }: Listing, countryCode: string | null): Listing {
  const fields = { ...listing.fields };
  const problems = [...listing.problems];

  function parseText(field: (typeof TEXT_FIELDS)[number] | 'name', text: string): string | undefined {
    const { data, error } = storeInputSchema.shape[field].safeParse(text);
    if (error) {
      const code = error.issues[0]?.code === 'too_big' ? 'too_long' : 'invalid';
      problems.push(text === '' ? { code: 'required', field } : { code, field, value: truncateValue(text) });
    }
    return data;
  }

  const name = parseText('name', fields.name);
  fields.name = name ?? truncateValue(fields.name);
  if (!fields.category) {
    problems.push({ code: 'required', field: 'category' });
  }
  for (const field of TEXT_FIELDS) {
    fields[field] &&= parseText(field, fields[field]);
  }
  for (const field of CONTACT_FIELDS) {
    const text = fields[field];
    fields[field] = text && findValidContact(field, text, countryCode);
    if (text && !fields[field]) {
      problems.push({ code: 'invalid', field, value: truncateValue(text) });
    }
  }
  if (hoursText !== undefined) {
    const hours = hoursText === '' ? {} : convertHours(hoursText);
    fields.hours = hours ?? {};
    if (hours === null) {
      problems.push({ code: 'hours_unsupported', field: 'hours', value: truncateValue(hoursText) });
    }
  }
  return { ...listing, fields, problems, outcome: name && fields.category ? listing.outcome : 'invalid' };
}
