import type { StoreCategory } from '../../../../database/tables.js';
import { computeSha256 } from '../../../../hashing.ts';
import type { Coordinates } from '../../../../input/coordinates.ts';
import { parseCoordinates } from '../../../../input/pastedCoordinates.ts';
import { categorySchema } from '../../../marketplace/stores/schemas.ts';
import {
  halalStatusSchema,
  type StoreAttribute,
  storeAttributeSchema,
} from '../../../marketplace/stores/storeFacts.ts';
import {
  type ColumnMapping,
  type HeaderAliases,
  suggestMapping,
} from '../../../platform/imports/files/columnMapping.ts';
import type { TableRow } from '../../../platform/imports/files/tableParsing.ts';
import { hasSenseIn, segmentClauses } from '../../../platform/textSearch/analyzer/segmentation.ts';
import { type Listing, truncateValue } from '../listings.ts';
import { joinNames } from '../names.ts';
import type { RowProblem } from '../schemas.ts';
import { LIST_FIELDS, type ListField } from './listColumns.ts';

/** A field is undefined if it has no column, and empty if its cell is. */
type Cells = Partial<Record<ListField, string>>;

/** What people and programs write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[\p{Pd}?؟]+|#?n\/?a|null|nan|none|unknown|لا يوجد|غير متوفر|غير معروف)$/iu;

const HALAL_ALIASES = {
  all: 'all, yes, y, true, 1, only, halal, نعم, حلال, بالكامل, ja, wahr, oui, vrai',
  partial: 'partial, partly, some, جزئي, جزئيًا, teilweise, partiel',
  no: 'no, n, false, 0, not halal, لا, غير حلال, nein, falsch, non, faux',
};

const ATTRIBUTE_ALIASES: HeaderAliases<StoreAttribute> = {
  no_alcohol: 'no alcohol, بلا كحول, بدون كحول',
  arabic_spoken: 'arabic spoken, يتحدثون العربية',
  female_staff: 'female staff, طاقم نسائي',
  delivery: 'delivery, توصيل',
  takeaway: 'takeaway, سفري',
  prayer_space: 'prayer space, مصلى, مكان للصلاة',
  family_seating: 'family seating, جلسات عائلية',
  wheelchair_access: 'wheelchair access, مدخل بلا درج',
  card_payment: 'card payment, الدفع بالبطاقة',
};

function readCells(row: TableRow, mapping: ColumnMapping<ListField>): Cells {
  return Object.fromEntries(
    LIST_FIELDS.map(field => {
      const index = mapping[field];
      return [field, index === undefined ? undefined : (row.cells[index] ?? '').replace(PLACEHOLDER_PATTERN, '')];
    }),
  );
}

/** In a column of its own, a whole number or an exponent is unambiguous, whereas a pasted pair needs decimals. */
function normalizeDegrees(text: string): string {
  const degrees = Number(text.normalize('NFKC'));
  if (Number.isNaN(degrees)) {
    return text;
  }
  return Number.isInteger(degrees) ? degrees.toFixed(1) : String(degrees);
}

function readPosition({ lat = '', lng = '', mapLink = '' }: Cells, problems: RowProblem[]): Coordinates | null {
  const pair = [lat, lng].map(normalizeDegrees).join(' ');
  const position = (lat && lng ? parseCoordinates(pair) : null) ?? parseCoordinates(mapLink);
  const text = `${lat} ${lng}`.trim() || mapLink;
  if (position === null && text !== '') {
    problems.push({ code: 'coordinates_invalid', value: truncateValue(text) });
  }
  return position;
}

/** The search vocabulary knows each category's names and trades in Arabic, English, German and French. */
function findCategory(text: string): StoreCategory | undefined {
  const categories = categorySchema.options;
  return (
    categories.find(category => category === text.toLowerCase()) ??
    segmentClauses(text)
      .flat()
      .flatMap(segment => categories.filter(category => hasSenseIn(segment, category)))[0]
  );
}

function readCategory(
  { category: text }: Cells,
  defaultCategory: StoreCategory | undefined,
  problems: RowProblem[],
): StoreCategory | undefined {
  if (!text) {
    return defaultCategory;
  }
  const value = truncateValue(text);
  const category = findCategory(value);
  if (!category) {
    problems.push({ code: 'category_unknown', field: 'category', value });
  }
  return category ?? defaultCategory ?? 'other';
}

function readAddress({ address, houseNumber, postcode, city }: Cells): string | undefined {
  if (!address) {
    return address;
  }
  const locality = [postcode, city].filter(part => part && !address.includes(part)).join(' ');
  return [[address, houseNumber].filter(Boolean).join(' '), locality].filter(Boolean).join(', ');
}

function readHalal({ halal: text }: Cells, problems: RowProblem[]): Listing['fields']['halal'] {
  if (!text) {
    return text === undefined ? undefined : null;
  }
  const matches = suggestMapping([text], HALAL_ALIASES);
  const halal = halalStatusSchema.options.find(status => status in matches);
  if (!halal) {
    problems.push({ code: 'invalid', field: 'halal', value: truncateValue(text) });
  }
  return halal;
}

function readAttributes({ attributes: text }: Cells, problems: RowProblem[]): StoreAttribute[] | undefined {
  if (!text) {
    return text === undefined ? undefined : [];
  }
  const labels = text.split(/\s*[,،;؛|\n]\s*/).filter(label => label !== '');
  const matches = suggestMapping(labels, ATTRIBUTE_ALIASES);
  const unknownLabels = labels.filter((_, index) => !Object.values(matches).includes(index));
  if (unknownLabels.length > 0) {
    problems.push({ code: 'invalid', field: 'attributes', value: truncateValue(unknownLabels.join(', ')) });
  }
  return storeAttributeSchema.options.filter(attribute => attribute in matches);
}

function readSourceId(
  { sourceId, name = '', address, mapLink }: Cells,
  position: Coordinates | null,
): string | undefined {
  if (sourceId) {
    return truncateValue(sourceId);
  }
  // A short link holds no coordinates, but it distinguishes two stores of the same name.
  return mapLink && !position && !address ? computeSha256(`${name} ${mapLink}`) : undefined;
}

export function readListRow(
  row: TableRow,
  mapping: ColumnMapping<ListField>,
  defaultCategory?: StoreCategory,
): Listing {
  const cells = readCells(row, mapping);
  const problems: RowProblem[] = row.hasExtraCells ? [{ code: 'extra_cells' }] : [];
  const position = readPosition(cells, problems);
  const readContact = (field: ListField): string | null | undefined => (cells[field] === '' ? null : cells[field]);

  return {
    rowNumber: row.rowNumber,
    outcome: row.hasExtraCells ? 'invalid' : 'new',
    sourceId: readSourceId(cells, position),
    fields: {
      name: joinNames(cells.name, cells.arabicName),
      category: readCategory(cells, defaultCategory, problems),
      specialty: cells.specialty,
      description: cells.description,
      address: readAddress(cells),
      ...position,
      phone: readContact('phone'),
      whatsapp: readContact('whatsapp'),
      website: readContact('website'),
      instagram: readContact('instagram'),
      facebook: readContact('facebook'),
      halal: readHalal(cells, problems),
      attributes: readAttributes(cells, problems),
    },
    hoursText: cells.hours,
    problems,
  };
}
