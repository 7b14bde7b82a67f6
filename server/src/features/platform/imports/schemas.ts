import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { MAX_ROW_COUNT } from './files/fileContent.ts';

const importOutcomeSchema = z
  .enum(['new', 'changed', 'unchanged', 'duplicate', 'review', 'invalid', 'skipped'])
  .meta({ id: 'ImportOutcome' });

/** The encodings that a user can choose in place of the detected one. */
export const encodingSchema = z
  .enum(['UTF-8', 'windows-1256', 'windows-1252', 'ISO-8859-6', 'UTF-16LE'])
  .meta({ id: 'ImportEncoding' });

export const columnIndexSchema = z.int32().min(0);

const rowNumberSchema = z.int32().min(1);

export const importFileSchema = z
  .object({ path: z.string(), name: z.string() })
  .meta({ override: { type: 'string', format: 'binary', properties: undefined, required: undefined } });

/** Each kind adds its `mapping`, its options and a page of `rows`. */
export const importSchema = z.object({
  id: z.uuid(),
  status: z.enum(['analyzing', 'ready', 'importing', 'completed', 'failed']).meta({ id: 'ImportStatus' }),
  counts: z
    .object({
      new: z.int(),
      changed: z.int(),
      unchanged: z.int(),
      duplicate: z.int(),
      review: z.int(),
      invalid: z.int(),
      skipped: z.int(),
    })
    .meta({ id: 'ImportCounts', description: 'Each non-empty data row of the file is in exactly one count.' }),
  selectedCount: z.int().meta({ description: 'The number of rows that a confirmation writes.' }),
  processedCount: z.int().meta({ description: 'The progress of `analyzing` or `importing`, out of `totalCount`.' }),
  totalCount: z.int(),
  fileName: z.string(),
  format: z.enum(['csv', 'xlsx', 'openstreetmap']).meta({ id: 'ImportFormat' }),
  encoding: z.string().nullable(),
  sheetName: z.string().nullable(),
  columns: z.array(z.object({ title: z.string(), sampleValue: z.string() })),
  confirmedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

/** Each kind adds its `fields` and `problems`. */
export const importRowSchema = z.object({ rowNumber: z.int(), outcome: importOutcomeSchema, isSelected: z.boolean() });

export const importRowsQuerySchema = z.object({
  outcome: importOutcomeSchema.optional(),
  hasProblems: z.stringbool().optional(),
  limit: pageLimitSchema,
  cursor: createCursorSchema(rowNumberSchema),
});

export const reviewSelectionSchema = z.object({
  isSelected: z.boolean(),
  rowNumbers: z.array(rowNumberSchema).max(MAX_ROW_COUNT).optional().meta({ description: 'Absent for all.' }),
});

export type Import = z.infer<typeof importSchema>;
export type ImportRowsQuery = z.infer<typeof importRowsQuerySchema>;
export type ReviewSelection = z.infer<typeof reviewSelectionSchema>;
