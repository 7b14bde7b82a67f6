import { isSupportedCountry, parsePhoneNumberFromString, parsePhoneNumberWithError } from 'libphonenumber-js';

import { createFieldError } from '../../../http/apiError.ts';
import { convertToWesternDigits } from '../../../input/text.ts';

/** Returns `typedPhone` in E.164. A number without an international prefix is read as local to `countryCode`. */
export function normalizePhone(typedPhone: string, countryCode: string | null): string {
  const phone = convertToWesternDigits(typedPhone).replace(/^00/, '+');
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  if (!defaultCountry && !phone.includes('+')) {
    throw createFieldError(
      'phone',
      'phone_country_unknown',
      'phone has no international prefix, and lat and lng give no country',
    );
  }

  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  if (!phoneNumber?.isValid()) {
    throw createFieldError('phone', 'phone_invalid', 'phone is not a valid telephone number');
  }
  return phoneNumber.number;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberWithError(e164Phone).formatInternational();
}
