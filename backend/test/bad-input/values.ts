import { PLACES } from '@intercity/domain/places';
import fc, { type Arbitrary } from 'fast-check';
import { MAX, NIL } from 'uuid';
import { dayIn } from '../world/access/entry';
import type { Schema } from '../world/schema';
import type { World } from '../world/world';

export const MARKUP = '"><script>typed()</script>';

const ODD_TEXTS = [
  MARKUP,
  `'); SELECT 1; --`,
  '100%_\\',
  '=1+1',
  '{{name}} $1 $&',
  '{"a",NULL}',
  '\\u0000',
  'one\r\nX-Typed: two',
  '\u202Eمنى\u200F',
  '٠١٠٠١٢٣٤٥٦٧',
  '+',
  'constructor',
  '__proto__',
];

/** Values that suit no field, or hardly any. */
export const wrongValue = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], [[]], [null], ['a', 'b'], {}, { length: 1e9 }],
  ...[{ toString: 1, toJSON: 1 }, { constructor: null }, JSON.parse('{"__proto__":{"a":1}}')],
  ...[0, -1, 12.5, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, '1e400', 'NaN', '9'.repeat(400)],
  ...['', ' ', '\u200F', '\0', 'a\0b', '\uD83D', '%E0%A4%A', 'x'.repeat(3000), ...ODD_TEXTS],
  ...['2027-02-30', '0000-00-00', '275760-09-14', '2027-03-05T24:00', '2027-04-30T00:30', '25:61'],
  ...['_', `NaN_${NIL}`, `${'9'.repeat(30)}_${NIL}`, '1_1'],
);

const notAPhoto = fc.oneof(
  fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from(bytes)),
  fc
    .constantFrom(
      '\xFF\xD8\xFF\xE0',
      '\x89PNG\r\n\x1A\n',
      'RIFF\0\0\0\0WEBP',
      '<svg width="9" height="9"/>',
    )
    .map((start) => Buffer.from(start, 'latin1')),
);

function text(length = 60) {
  // Few characters as people count them, but many bytes that will not compress into an index.
  const accent = fc.integer({ min: 0x300, max: 0x33f }).map((code) => String.fromCharCode(code));
  const heavyLetter = fc
    .string({ unit: accent, minLength: 14, maxLength: 14 })
    .map((marks) => `x${marks}`);
  const longest = Math.min(length, 1000);
  return fc.oneof(
    fc.constantFrom(...ODD_TEXTS),
    fc.constantFrom('م', '👨‍👩‍👧').map((character) => character.repeat(longest)),
    fc.string({ unit: 'grapheme', maxLength: longest }),
    fc.string({ unit: heavyLetter, minLength: longest, maxLength: longest }),
  );
}

function number({ type, minimum: min = 0, maximum: max = Number.MAX_SAFE_INTEGER }: Schema) {
  const between =
    type === 'integer' ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
  return fc.oneof(fc.constantFrom(min, min + 1, max), between);
}

/** Returns a maker of values that pass a field's validation, at the edges of what it allows. */
export function allowedValuesIn(world: World) {
  const id = fc.constantFrom(NIL, MAX, ...JSON.stringify(world).match(/[\da-f]{8}-[\da-f-]{27}/g)!);
  const date = fc.oneof(
    fc.integer({ min: -2, max: 12 }).map((days) => dayIn(world, days)),
    fc.constantFrom('2000-01-01', '2027-04-30', '2027-10-28', '2028-02-29', '2099-12-31'),
  );
  const time = fc.constantFrom('00:00', '00:30', '10:00', '23:59');
  const rank = fc.constantFrom(
    '0',
    '1.5',
    '-99999999999999',
    '99999999999999',
    '0.' + '0'.repeat(320) + '1',
  );
  const joined = (...parts: Arbitrary<string>[]) => fc.tuple(...parts).map((all) => all.join(''));
  const textsByName: [RegExp, Arbitrary<string>][] = [
    [/placeId$/i, fc.constantFrom(...PLACES.map((place) => place.id))],
    [/^id$/, id],
    [/^cursor$/, joined(rank, fc.constant('_'), id)],
    [/At$/, joined(date, fc.constant('T'), time, fc.constantFrom('', 'Z', '-14:00'))],
    [/Time$/, time],
    [
      /^photoUrl/,
      fc.oneof(fc.constant(world.handoverPhoto), joined(fc.constant('/files/'), id), text()),
    ],
  ];

  return function allowedValue(name: string, schema: Schema): Arbitrary<unknown> {
    const { type, format, items, properties, required = [] } = schema;
    if (items) return fc.array(allowedValue(name, items), { maxLength: 4 });
    if (properties) {
      const fields = Object.entries(properties).map(([key, field]) => [
        key,
        allowedValue(key, field),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: required });
    }
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (type === 'boolean') return fc.boolean();
    if (type === 'integer' || type === 'number') return number(schema);
    const email = joined(text(240), fc.constant('@mail.example'));
    return (
      { uuid: id, date, email, binary: notAPhoto }[format ?? ''] ??
      textsByName.find(([pattern]) => pattern.test(name))?.[1] ??
      text(schema.maxLength)
    );
  };
}
