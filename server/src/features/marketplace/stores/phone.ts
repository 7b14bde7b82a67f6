import { isSupportedCountry, parsePhoneNumberFromString, parsePhoneNumberWithError } from 'libphonenumber-js';

import { createFieldError } from '../../../http/apiError.ts';
import { convertToWesternDigits } from '../../../input/text.ts';

/** Returns `typedPhone` in E.164. A number without an international prefix is read as local to `countryCode`. */
export function normalizePhone(typedPhone: string, countryCode: string | null, path = 'phone'): string {
  const phone = convertToWesternDigits(typedPhone).replace(/^00/, '+');
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  if (!defaultCountry && !phone.includes('+')) {
    throw createFieldError(
      path,
      'phone_country_unknown',
      `${path} has no international prefix, and lat and lng give no country`,
    );
  }

  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  if (!phoneNumber?.isValid()) {
    throw createFieldError(path, 'phone_invalid', `${path} is not a valid telephone number`);
  }
  return phoneNumber.number;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberWithError(e164Phone).formatInternational();
}
