import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
  type PhoneNumber,
} from 'libphonenumber-js';

import { createFieldError } from '../../../http/apiError.ts';
import { convertToWesternDigits } from '../../../input/text.ts';

/** Fewer digits before a separator are an area code, as in `033056/12345`. */
const MIN_COMPLETE_DIGIT_COUNT = 7;
const LIST_SEPARATOR_PATTERN = /[/|,;،؛](?=\D*\d)/g;

function parseValidPhone(phone: string, country?: CountryCode): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(phone, country);
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** German numbers vary so much in length that all the digits of `030 23125101/02` are a valid number too. */
function hasSeveralNumbers(phone: string, country?: CountryCode): boolean {
  return [...phone.matchAll(LIST_SEPARATOR_PATTERN)]
    .map(({ index }) => parseValidPhone(phone.slice(0, index), country)?.nationalNumber ?? '')
    .some(nationalNumber => nationalNumber.length >= MIN_COMPLETE_DIGIT_COUNT);
}

/** A `phone` without `+` is local to `country`, or starts with a calling code whose `+` was left out. */
function parseUnprefixedPhone(phone: string, country: CountryCode, path: string): PhoneNumber | undefined {
  const localNumber = parseValidPhone(phone, country);
  const internationalNumber = parseValidPhone(`+${parseDigits(phone)}`);
  const hasNationalFormat = localNumber && parseDigits(localNumber.formatNational()) === parseDigits(phone);
  if (!internationalNumber || hasNationalFormat || localNumber?.number === internationalNumber.number) {
    return localNumber;
  }

  const { countryCallingCode } = internationalNumber;
  const [firstDigitGroup, ...otherDigitGroups] = phone.match(/\d+/g) ?? [];
  const hasInternationalGrouping = firstDigitGroup === countryCallingCode || otherDigitGroups.length === 0;
  const isSameCountry = countryCallingCode === getCountryCallingCode(country);
  if (isSameCountry && (hasInternationalGrouping || !localNumber)) {
    return internationalNumber;
  }
  if (!isSameCountry && !hasInternationalGrouping) {
    return localNumber;
  }
  throw createFieldError(path, 'phone_ambiguous', `${path} can be local or have calling code ${countryCallingCode}`);
}

/** Returns `typedPhone` in E.164. `countryCode` is the country of a number without an international prefix. */
export function normalizePhone(typedPhone: string, countryCode: string | null, path = 'phone'): string {
  // In right-to-left text, people type the `+` last so that it appears on the left.
  const phone = convertToWesternDigits(typedPhone)
    .replace(/^00/, '+')
    .replace(/^([^+]+)\+$/, '+$1');
  const country = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const hasPrefix = phone.includes('+');
  if (!country && !hasPrefix) {
    throw createFieldError(
      path,
      'phone_country_unknown',
      `${path} has no international prefix, and lat and lng give no country`,
    );
  }
  if (hasSeveralNumbers(phone, country)) {
    throw createFieldError(path, 'phone_multiple', `${path} has more than one telephone number`);
  }

  const phoneNumber = country && !hasPrefix ? parseUnprefixedPhone(phone, country, path) : parseValidPhone(phone);
  if (!phoneNumber) {
    throw createFieldError(path, 'phone_invalid', `${path} is not a valid telephone number`);
  }
  return phoneNumber.number;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberWithError(e164Phone).formatInternational();
}
