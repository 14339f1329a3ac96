import { getCountries, getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const LONGEST_SPELLING = 100;
const LABEL = /^'?(?:tel|phone|電話)?[\s.:]*/i;
const REMARK = /\([^\d()]*\)$/;
const EXTENSION = /[\s,;(]*(?:内線?|ext(?:ension)?|x|#)[\s.:=)]*(\d+)\)?$/i;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const CALLING_CODE = new RegExp(
  `^\\+(?:${getCountries()
    .map((country) => getCountryCallingCode(country))
    .join('|')})`,
);

export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isSupportedCountry, 'Write a country code such as JP');

/** `{number, extension?}` of a number as someone in `region` types it, with `number` in E.164; otherwise null. */
export function parsePhone(text, region) {
  if (!text || text.length > LONGEST_SPELLING) return null;
  const plain = text.normalize('NFKC').replace(INVISIBLE, '').trim().replace(LABEL, '').replace(REMARK, '').trim();
  const phone = parsePhoneNumberFromString(plain.replace(EXTENSION, '').replace(/^\(\+/, '+('), {
    defaultCountry: region,
    extract: false,
  });
  // Length alone would pass a local number that lacks its area code.
  const isWhole = plain.includes('+') ? phone?.isPossible() : phone?.isValid();
  return isWhole ? { number: phone.number, extension: EXTENSION.exec(plain)?.[1] ?? phone.ext } : null;
}

/** The number in E.164, or null if the text is not one. */
export const toE164 = (text, region) => parsePhone(text, region)?.number ?? null;

/** An E.164 number as people in `region` write it. Any other text stays as it is. */
export function formatPhone(number, region) {
  const phone = parsePhoneNumberFromString(number, { extract: false });
  if (!phone) return number;
  const isDomestic = phone.countryCallingCode === getCountryCallingCode(region);
  return isDomestic ? phone.formatNational() : phone.formatInternational();
}

/** An E.164 number with the 0 that most countries write in place of their code. */
export const withTrunkZero = (number) => number.replace(CALLING_CODE, '0');

/** The `tel:` address that calls a number, through `prefix` if the company has one. */
export function dialAddress(text, region, prefix = 'tel:') {
  const number = toE164(text, region);
  // A plus sign means nothing after a prefix, so there the number is spelt as a desk phone dials it.
  const afterPrefix =
    number && prefix !== 'tel:' && parsePhoneNumberFromString(number).format('IDD', { fromCountry: region });
  const digits = (afterPrefix || number || text.normalize('NFKC')).replace(/[^\d+]/g, '');
  return prefix.replaceAll('#', '%23') + digits;
}
