import fc, { type Arbitrary } from 'fast-check';
import type { Operation } from '../world/operations';
import type { Schema } from '../world/schema';
import type { Input } from '../world/send';
import type { World } from '../world/world';
import { allowedValuesIn, MARKUP, wrongValue } from './values';

interface Change {
  path: string[];
  value: unknown;
}

const ODD_HEADERS = [
  ['Idempotency-Key', MARKUP],
  ['Idempotency-Key', 'é'.repeat(255)],
  ['Idempotency-Key', 'k'.repeat(3000)],
  ['X-Request-Id', MARKUP],
  ['Accept-Language', `;q=,*;${MARKUP}`],
  ['Authorization', 'Bearer a.b.c'],
  ['Content-Encoding', 'gzip'],
  ['Content-Type', 'text/plain'],
  ['Content-Type', 'application/json; charset=koi8-r'],
  ['Content-Type', 'multipart/form-data'],
];

const outsideTheSchema: Arbitrary<Change> = fc.oneof(
  fc.constantFrom(...ODD_HEADERS).map(([name, value]) => ({ path: ['headers', name], value })),
  fc.record({
    path: fc.tuple(
      fc.constantFrom('query', 'body'),
      fc.constantFrom('lang', 'status', 'userId', 'limit[a]', 'toString', '__proto__'),
    ),
    value: wrongValue,
  }),
);

function fieldsOf(schemas: Record<string, Schema>, parent: string[] = []): [string[], Schema][] {
  return Object.entries(schemas).flatMap(([name, schema]) => {
    const path = [...parent, name];
    const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
    return [[path, schema], ...fieldsOf(inner, path)];
  });
}

/** Few changes, and mostly allowed ones, so that many requests get past validation. */
export function changesTo({ input }: Operation, world: World): Arbitrary<Change[]> {
  const allowedValue = allowedValuesIn(world);
  const inTheSchema = fieldsOf(input).flatMap(([path, schema]) => {
    const change = (value: unknown) => ({ path, value });
    const name = path.findLast((step) => step !== '0')!;
    return [
      { weight: 3, arbitrary: allowedValue(name, schema).map(change) },
      // A query is always named values.
      { weight: name === 'query' ? 0 : 2, arbitrary: wrongValue.map(change) },
    ];
  });
  const change = fc.oneof({ weight: 2, arbitrary: outsideTheSchema }, ...inTheSchema);
  return fc.oneof(fc.tuple(change), fc.array(change, { minLength: 1, maxLength: 3 }));
}

/** A route with more fields needs more requests. */
export const weightOf = ({ input }: Operation) => 1 + fieldsOf(input).length;

function withValue(target: unknown, [step, ...rest]: string[], value: unknown): unknown {
  if (step === undefined) return value;
  const holder = Object(typeof target === 'object' ? target : null);
  const inner = withValue(holder[step], rest, value);
  return step === '0' ? [inner] : { ...holder, [step]: inner };
}

export function changed(valid: Input, changes: Change[]): Input {
  return changes.reduce((input, { path, value }) => withValue(input, path, value) as Input, valid);
}
