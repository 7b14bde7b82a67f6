import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid() });

/** Unlike `z.coerce.number()`, which reads an empty `lat=` as 0, this rejects a blank value. */
export function createQueryNumberSchema<Output extends number>(numberSchema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    numberSchema,
  );
}

export const queryBooleanSchema = z.stringbool().meta({ override: { type: 'boolean' } });

/** A parameter that may be repeated. Express gives a single occurrence as a string. */
export function createQueryListSchema<Output>(entrySchema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z.preprocess(value => (typeof value === 'string' ? [value] : value), z.array(entrySchema));
}
