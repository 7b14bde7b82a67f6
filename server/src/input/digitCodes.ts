import { randomInt } from 'node:crypto';

import { z } from 'zod';

import { cleanText, convertToWesternDigits } from './text.ts';

export function generateDigitCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Accepts a code in any script's digits, with the spaces and hyphens that people group them by. */
export function createDigitCodeSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .overwrite(code => convertToWesternDigits(cleanText(code)).replaceAll(/[\s-]/g, ''))
    .regex(/^\d*$/)
    .length(digitCount);
}
