import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { readFigures } from './input';
import { SIGN_IN_CODE_DIGITS } from './limits';
import { Refusal } from './refusal';

/** An Egyptian mobile number in any usual form, as `+201001234567`. */
export function readPhone(input: unknown): string {
  const phone = parsePhoneNumberFromString(readFigures(input).replace(/[\s()]/g, ''), {
    defaultCountry: 'EG',
    extract: false,
  });
  if (phone?.country !== 'EG' || !phone.isValid()) throw new Refusal('INVALID_PHONE');
  return phone.number;
}

/** A stored number as people dial it: `01001234567`. */
export const nationalNumber = (phone: string): string => phone.replace(/^\+2/, '');

export function readSignInCode(input: unknown): string {
  const code = readFigures(input).replace(/[\s-]/g, '');
  if (code.length !== SIGN_IN_CODE_DIGITS || /\D/.test(code)) throw new Refusal('MALFORMED_CODE');
  return code;
}
