import { z } from 'zod';

/** Direction marks, zero-width spaces and control characters. Joiners stay: Persian words and emoji need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Bidi_Control}\u200B\uFEFF]|[^\P{Cc}\t\n]/gu;

/** Removes what pasting adds and nobody sees, and the characters that PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.toWellFormed().replaceAll(/\r\n?/g, '\n').replaceAll(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

export function convertToWesternDigits(text: string): string {
  // The Arabic-Indic digits start at U+0660 and the Persian digits at U+06F0, so the low nibble is the digit's value.
  return text.replaceAll(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

/** Bounds the length in code points, so that an emoji counts as one character. */
export function limitCodePoints(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .superRefine((text, context) => {
      const codePointCount = [...text].length;
      if (codePointCount < minLength) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength, inclusive: true });
      }
      if (codePointCount > maxLength) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength, inclusive: true });
      }
    })
    .meta({ minLength, maxLength });
}

interface TextOptions {
  minLength?: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** The schema of text that a person typed or pasted. The lengths apply after cleaning. */
export function createTextSchema({ minLength = 0, maxLength, isMultiline = false }: TextOptions): z.ZodString {
  const cleanedSchema = z
    .string()
    .overwrite(text => (isMultiline ? cleanText(text) : cleanText(text).replaceAll(/\s+/g, ' ')));
  return limitCodePoints(cleanedSchema, minLength, maxLength);
}
