import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { categorySchema, storeColumnsSchema } from '../../marketplace/stores/schemas.ts';
import type { AnalyzedRow } from '../../platform/imports/importRows.ts';
import {
  columnIndexSchema,
  encodingSchema,
  importFileSchema,
  importRowSchema,
  importSchema,
} from '../../platform/imports/schemas.ts';
import { LIST_FIELDS } from './list/listColumns.ts';

export const importedFieldsSchema = storeColumnsSchema
  .pick({
    category: true,
    specialty: true,
    description: true,
    address: true,
    phone: true,
    whatsapp: true,
    website: true,
    instagram: true,
    facebook: true,
    halal: true,
    attributes: true,
    hours: true,
  })
  .partial()
  .extend({ name: z.string(), lat: z.number().optional(), lng: z.number().optional() })
  .meta({ id: 'ImportedStoreFields', description: 'A field is absent if the file has no valid value for it.' });

const problemSchema = z
  .object({
    code: z.enum([
      'required',
      'invalid',
      'too_long',
      'extra_cells',
      'category_unknown',
      'hours_unsupported',
      'coordinates_missing',
      'coordinates_invalid',
      'duplicate_store',
      'duplicate_row',
      'halal_only',
      'name_only',
      'cuisine_uncertain',
      'trade_uncertain',
      'not_relevant',
      'store_unlisted',
      'store_owned',
      'field_protected',
    ]),
    field: importedFieldsSchema.keyof().optional(),
    value: z.string().optional().meta({ description: "The refused text, or the duplicate's name or row number." }),
  })
  .meta({ id: 'StoreImportProblem' });

const mappingSchema = z
  .partialRecord(z.enum(LIST_FIELDS).meta({ id: 'StoreImportField' }), columnIndexSchema)
  .meta({ description: 'The index in `columns` of each field.' });

export const optionsSchema = z.object({
  category: categorySchema.nullish().meta({ description: 'For the rows that name none.' }),
});

export const uploadSchema = optionsSchema.extend({ file: importFileSchema });

export const settingsSchema = optionsSchema.extend({
  mapping: mappingSchema.optional(),
  encoding: encodingSchema.optional().meta({ description: 'Without `mapping`, the columns are matched again.' }),
});

export const storeImportSummarySchema = importSchema
  .extend({ undoStatus: z.enum(['undoing', 'undone']).nullable() })
  .meta({ id: 'StoreImportSummary' });

const rowPageSchema = createPageSchema(
  importRowSchema
    .extend({ fields: importedFieldsSchema, problems: z.array(problemSchema) })
    .meta({ id: 'StoreImportRow' }),
);

export const storeImportSchema = storeImportSummarySchema
  .extend({
    ...optionsSchema.shape,
    mapping: mappingSchema,
    unplacedCount: z.int().meta({ description: 'Its rows that now wait for coordinates.' }),
    retainedCount: z.int().nullable().meta({ description: 'After an undo, its stores that were not deleted.' }),
    rows: rowPageSchema,
  })
  .meta({ id: 'StoreImport' });

export const unplacedStoreSchema = z
  .object({ id: z.uuid(), fields: importedFieldsSchema, mapLink: z.string().nullable(), createdAt: timestampSchema })
  .meta({ id: 'UnplacedStore' });

export const placementSchema = z.object({
  coordinates: createTextSchema({ minLength: 1, maxLength: 2000 }).meta({
    description: 'A decimal pair, degrees-minutes-seconds or a map URL.',
  }),
});

export type ImportedFields = z.infer<typeof importedFieldsSchema>;
export type RowProblem = z.infer<typeof problemSchema>;
export type StoreImport = z.infer<typeof storeImportSchema>;
export type StoreImportSummary = z.infer<typeof storeImportSummarySchema>;
export type StoreImportUpload = z.infer<typeof uploadSchema>;
export type StoreImportSettings = z.infer<typeof settingsSchema>;
export type UnplacedStore = z.infer<typeof unplacedStoreSchema>;

/** `sourceKey` is the `sourceId` of the row's store. */
export type StoreImportRow = AnalyzedRow<ImportedFields, RowProblem> & { sourceKey: string };
