import type { Language } from '../../users/schemas.ts';

interface LegalSection {
  heading: string;
  entries: string[];
  /** Shows `entries` as a list instead of paragraphs. */
  listTag?: 'ul' | 'ol';
}

interface LegalText {
  title: string;
  summary: string;
  sections: LegalSection[];
  /** Precedes the operator's name and address. */
  contactHeading: string;
}

export type LegalDocument = Record<Language, LegalText>;
