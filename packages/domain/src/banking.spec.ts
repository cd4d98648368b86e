import { bankReferenceKey, readAmount, readBankReference, readIban } from './banking';
import { piastres } from './money';
import { topUpCovering, topUpsToCover } from './top-ups';

it.each([
  ['600', 60_000],
  ['٥٠٠', 50_000],
  ['1,250.5', 125_050],
  ['٢٤٠٫٣٠', 24_030],
  ['100.07', 10_007],
])('reads %s as %i piastres', (typed, amount) => {
  expect(readAmount(typed)).toBe(amount);
});

it.each(['-50', '1e12', '250,50', '1.005', 'ten'])('refuses %s as an amount', (typed) => {
  expect(() => readAmount(typed)).toThrow('Enter an amount');
});

it('reads an IBAN however it is spaced', () => {
  expect(readIban('eg٣٨ 0019 0005 0000 0000 2631 8000 2')).toBe('EG380019000500000000263180002');
});

it.each(['EG380019000500000000263180003', 'GB29NWBK60161331926819'])('refuses %s', (iban) => {
  expect(() => readIban(iban)).toThrow('Egyptian IBAN');
});

it('knows one bank reference in any spelling', () => {
  expect(bankReferenceKey(readBankReference(' ft-٢٧ 001'))).toBe('FT27001');
});

it.each([
  [1, 50, 1],
  [24_001, 241, 1],
  [1_000_000, 10_000, 1],
  [2_000_001, 10_000, 3],
])('covers %i missing piastres from EGP %i, in %i top-ups', (missing, first, count) => {
  expect(topUpCovering(piastres(missing))).toBe(first);
  expect(topUpsToCover(piastres(missing))).toBe(count);
});
