import { readBankReference } from './banking';
import { readDate, readEmail, readMoment, readText, readWholeNumber } from './input';
import { readPhone, readSignInCode } from './phone';
import { attempt } from './refusal';
import { readPlate } from './vehicle';

const PRICE = { min: 20, max: 20_000 };

test.each([
  [500, 500],
  [' 500 ', 500],
  ['٥٠٠', 500],
  ['۵۰۰', 500],
  ['1,500', 1500],
  ['١٬٥٠٠', 1500],
  ['1 500', 1500],
])('%j is the number %d', (typed, number) => expect(readWholeNumber(typed, PRICE)).toBe(number));

test.each([12.5, '12.5', '١٢٫٥', '12,5', '1.500', '1e3', true, [50]])(
  '%j is not a whole number',
  (typed) =>
    expect(attempt(() => readWholeNumber(typed, PRICE))).toMatchObject({
      code: 'NOT_A_WHOLE_NUMBER',
    }),
);

test.each([
  '01001234567',
  '1001234567',
  '+201001234567',
  '00201001234567',
  '201001234567',
  '+20 0100 123 4567',
  '(+20) 100-123-4567',
  '٠١٠٠١٢٣٤٥٦٧',
  '۰۱۰۰۱۲۳۴۵۶۷',
  '0100.123.4567',
  '002 01001234567',
  '\u202A+20\u00A0100\u2011123\u20114567\u202C',
  '\u2066+٢٠ ١٠٠ ١٢٣ ٤٥٦٧\u2069\n',
  '\u200E+20 100 123 4567\u202C',
])('%j is one phone', (typed) => expect(readPhone(typed)).toBe('+201001234567'));

test.each(['0223456789', '0100123456', '+447911123456', 'call 01001234567'])(
  '%j is not an Egyptian mobile',
  (typed) => expect(attempt(() => readPhone(typed))).toMatchObject({ code: 'INVALID_PHONE' }),
);

test('a pasted sign-in code is read', () => {
  expect(readSignInCode('\u200F٠١٢ ٣٤٥\n')).toBe('012345');
});

test.each([
  ['سصع١٢٣٤', 'س ص ع 1234'],
  ['\u200Fس ص ع | ١ ٢ ٣ ٤', 'س ص ع 1234'],
  ['أ هـ ى - ۱۲۳', 'أ ه ى 123'],
  ['س\u200Cص\u200Cع 1234', 'س ص ع 1234'],
  ['ﺱ ﺹ ﻉ 1234', 'س ص ع 1234'],
  ['abc ١٢٣', 'ABC 123'],
])('%j is the plate %s', (typed, plate) => expect(readPlate(typed)).toBe(plate));

test.each([readEmail, readBankReference])(
  '%p refuses accents piled too high for an index',
  (read) => {
    const typed = `${`x${'\u0316'.repeat(14)}`.repeat(40)}@mail.example`;
    expect(attempt(() => read(typed))).toMatchObject({ code: 'TOO_LONG' });
  },
);

test('an emoji counts as one character', () => {
  expect(readText('👨‍👩‍👧'.repeat(3), { max: 3 })).toBe('👨‍👩‍👧'.repeat(3));
  expect(attempt(() => readText('👨‍👩‍👧'.repeat(4), { max: 3 }))).toMatchObject({ code: 'TOO_LONG' });
});

test.each(['a\0b', 'a\uD83Db'])('%j cannot be stored', (typed) =>
  expect(attempt(() => readText(typed, { max: 9 }))).toMatchObject({ code: 'UNREADABLE_TEXT' }),
);

test.each(['2027-02-30', '2027-13-01', '0000-01-01', '27-1-1'])('%s is not a date', (typed) =>
  expect(attempt(() => readDate(typed))).toMatchObject({ code: 'INVALID_DATE' }),
);

describe('a time without an offset is Cairo time', () => {
  test.each([
    ['2027-01-10T09:00', '2027-01-10T07:00:00.000Z'],
    ['2027-07-10T00:30', '2027-07-09T21:30:00.000Z'],
    ['2027-10-28T23:30', '2027-10-28T20:30:00.000Z'],
  ])('%s', (typed, utc) => expect(readMoment(typed).toISOString()).toBe(utc));

  test('and one that the clocks skip is refused', () => {
    expect(attempt(() => readMoment('2027-04-30T00:30'))).toMatchObject({ code: 'TIME_SKIPPED' });
  });
});
