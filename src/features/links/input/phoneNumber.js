import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { toAsciiDigits } from '@/utils/text';

// "+" or "00" before the first digit, as in "(+44) 20" or "Tel: 0044 20".
const INTERNATIONAL_PREFIX_PATTERN = /^[^\d+]*(?:\+|00)/;

/**
 * Parses a typed phone number. A national number is refused, because its digits often parse as
 * another country's number.
 * @param {string} text
 * @returns {{ digits: string } | { errorCode: 'country_code_required' | 'invalid_phone_number' }}
 */
export function parsePhoneNumber(text) {
  const asciiText = toAsciiDigits(text.normalize('NFKC'));
  if (!INTERNATIONAL_PREFIX_PATTERN.test(asciiText)) {
    return { errorCode: /\d/.test(asciiText) ? 'country_code_required' : 'invalid_phone_number' };
  }

  const number = asciiText.replace(INTERNATIONAL_PREFIX_PATTERN, '+').replace(/\s/g, '');
  const phoneNumber = parsePhoneNumberFromString(number, { extract: false });
  if (!phoneNumber?.isPossible()) return { errorCode: 'invalid_phone_number' };
  return { digits: phoneNumber.number.slice(1) };
}
