import { domainToASCII, domainToUnicode } from 'node:url';

import { z } from 'zod';

import { cleanText, convertToWesternDigits } from './text.ts';

/** `domainToASCII` parses a URL's host, so it would accept and drop a typed `/` or `#` and what follows it. */
const DOMAIN_PATTERN = /(?<=@)[\p{L}\p{M}\p{N}.-]{1,253}$/u;
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}_'+-]+(?:\.[\p{L}\p{M}\p{N}_'+-]+)*@(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/u;
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the stored form, whose domain is in Punycode, as mail servers and sign-in providers write it. */
export function normalizeEmail(typedEmail: string): string {
  return convertToWesternDigits(cleanText(typedEmail))
    .toLowerCase()
    .normalize('NFC')
    .replace(DOMAIN_PATTERN, domain => domainToASCII(domain));
}

/** Returns a stored address as its owner writes it. */
export function formatEmail(email: string): string {
  return email.replace(DOMAIN_PATTERN, domain => domainToUnicode(domain));
}

/** Returns one address for all that reach the mailbox of a stored `email`: no `+tag`, and at Gmail no dots. */
export function removeEmailAliases(email: string): string {
  const [localPart = '', domain = ''] = email.replace(/(?<=.)\+[^@]*/, '').split('@');
  return GMAIL_DOMAINS.includes(domain) ? `${localPart.replaceAll('.', '')}@gmail.com` : `${localPart}@${domain}`;
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, { abort: true })
  .refine(email => EMAIL_PATTERN.test(email), 'email_invalid')
  .meta({ format: 'idn-email' });
