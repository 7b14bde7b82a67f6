import type { Language } from '../../../platform/users/schemas.ts';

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

export interface LegalDocument extends Record<Language, LegalText> {
  /** The YYYY-MM-DD date of the last change to the text. */
  revisionDate: string;
}
