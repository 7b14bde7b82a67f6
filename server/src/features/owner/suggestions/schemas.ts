import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { openingHoursSchema } from '../../marketplace/stores/openingHours.ts';
import { categorySchema, storeColumnsSchema, storeInputSchema } from '../../marketplace/stores/schemas.ts';

const { name, address, phone, hours } = storeInputSchema.shape;
const positionShape = { lat: latitudeSchema, lng: longitudeSchema, address };

export const newStoreInputSchema = z.object({
  name,
  category: categorySchema,
  ...positionShape,
  phone,
  hours,
});

export const editInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('closed') }),
  z.object({ kind: z.literal('hours'), hours: openingHoursSchema }),
  z.object({ kind: z.literal('phone'), phone: phone.nonoptional() }),
  z.object({ kind: z.literal('position'), ...positionShape }),
]);

export const suggestedFieldsSchema = storeColumnsSchema
  .pick({ name: true, category: true, address: true, lat: true, lng: true, phone: true, hours: true })
  .partial()
  .meta({ id: 'SuggestedFields' });

export const suggestionSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['new_store', 'hours', 'phone', 'position', 'closed']).meta({ id: 'SuggestionKind' }),
    status: z.enum(['open', 'accepted', 'rejected']).meta({ id: 'SuggestionStatus' }),
    storeId: z.uuid().nullable().meta({ description: 'Null for a new store until it is accepted.' }),
    storeName: z.string(),
    proposedFields: suggestedFieldsSchema,
    currentFields: suggestedFieldsSchema,
    memberCount: z
      .int()
      .meta({ description: 'The members whose open suggestions are equal. One decision answers all.' }),
    ownerDeadline: timestampSchema
      .nullable()
      .meta({ description: 'Until then only the owner decides. Null where the store has no owner.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Suggestion' });

/** It omits what other members have suggested. */
export const submittedSuggestionSchema = suggestionSchema.pick({ id: true }).meta({ id: 'SubmittedSuggestion' });

export type NewStoreInput = z.infer<typeof newStoreInputSchema>;
export type EditInput = z.infer<typeof editInputSchema>;
export type SuggestedFields = z.infer<typeof suggestedFieldsSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type SubmittedSuggestion = z.infer<typeof submittedSuggestionSchema>;
