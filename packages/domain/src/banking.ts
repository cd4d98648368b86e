import { isValidIBAN } from 'ibantools';
import { readFigures, readIndexedText } from './input';
import { type Piastres, piastres } from './money';
import { Refusal } from './refusal';

const BANK_REFERENCE_LENGTH = { max: 64 };
const POUNDS_AND_PIASTRES = /^(\d{1,12}|[1-9]\d{0,2}(?:[,،٬\s]\d{3}){1,3})(?:[.٫](\d{0,2}))?$/;

const compact = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase();

/** An amount typed in pounds, such as `1,250.5`. */
export function readAmount(input: unknown): Piastres {
  const [, whole, fraction = ''] = POUNDS_AND_PIASTRES.exec(readFigures(input)) ?? [];
  if (!whole) throw new Refusal('NOT_AN_AMOUNT');
  return piastres(Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')));
}

export function readIban(input: unknown): string {
  const iban = compact(readFigures(input));
  if (!iban.startsWith('EG') || !isValidIBAN(iban)) throw new Refusal('INVALID_IBAN');
  return iban;
}

/** What a bank or wallet calls one transfer. */
export function readBankReference(input: unknown): string {
  return readIndexedText(readFigures(input), BANK_REFERENCE_LENGTH);
}

/** The same for every way of typing one reference. */
export const bankReferenceKey = compact;
