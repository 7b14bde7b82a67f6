import { z } from 'zod';

/** A Date in a response; JSON serializes it as ISO 8601. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

function addMissingSeconds(timestamp: string): string {
  return timestamp.replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2');
}

/** An ISO 8601 timestamp in a request. The bounds exclude years that PostgreSQL or a four-digit year cannot represent. */
export const timestampInputSchema = z
  .string()
  .overwrite(addMissingSeconds)
  .check(z.iso.datetime({ offset: true }))
  .transform(timestamp => new Date(timestamp))
  .refine(date => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() < 3000, 'Expected a year from 1970 to 2999');
