import type { ArabicStrings } from '../stringTypes';

export const en = {};

export const ar: ArabicStrings<typeof en> = {};
