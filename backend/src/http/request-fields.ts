// Each decorator cleans, validates and documents one request field. Import it as `In`.
import * as input from '@intercity/domain/input';
import type { Range } from '@intercity/domain/limits';
import { PIASTRES_PER_POUND } from '@intercity/domain/money';
import { cityOf, placeOf } from '@intercity/domain/places';
import { attempt, Refusal } from '@intercity/domain/refusal';
import { applyDecorators, type Type } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { isUUID, ValidateBy } from 'class-validator';
import { SCHEMAS } from './response-fields';
import { readRequest } from './validation';

interface Options {
  /** May be left out. Blank counts as left out, and the field keeps its initial value. */
  optional?: boolean;
  /** May be left out, but not blank: for changing something that must have a value. */
  omittable?: boolean;
  /** May be left out. Blank becomes null, which clears the stored value. */
  clearable?: boolean;
  /** A list of this many such values. */
  list?: Range;
  description?: string;
}

function listOf(read: input.Reader<unknown>, { min, max }: Range): input.Reader<unknown[]> {
  return (items) => {
    if (Array.isArray(items) && items.length >= min && items.length <= max) {
      return items.map((item) => read(item));
    }
    throw new Refusal('NOT_A_LIST', { min, max });
  };
}

/** A field with a reader of its own. */
export function Field(
  readOne: input.Reader<unknown>,
  schema: object,
  { optional, omittable, clearable, list, description }: Options = {},
): PropertyDecorator {
  const read = list ? listOf(readOne, list) : readOne;
  const mayBeBlank = optional || clearable;
  const required = !mayBeBlank && !omittable;
  const blank = clearable ? null : undefined;
  return applyDecorators(
    Transform(({ obj, key }) => {
      const given: unknown = obj[key];
      return mayBeBlank && input.isBlank(given) ? blank : attempt(() => read(given));
    }),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value) => (value === undefined ? !required : !(value instanceof Refusal)),
      },
    }),
    ApiProperty({
      ...schema,
      ...(description && { description }),
      required,
      nullable: clearable,
      isArray: list !== undefined,
    } as ApiPropertyOptions),
  );
}

export function readId(given: unknown): string {
  if (typeof given !== 'string' || !isUUID(given, 'loose')) throw new Refusal('INVALID_ID');
  return given.toLowerCase();
}

const bounds = ({ min, max }: Range): object => ({ minimum: min, maximum: max });

export const Id = (options?: Options): PropertyDecorator => Field(readId, SCHEMAS.id, options);

export const Text = (rule: input.TextRule, options?: Options): PropertyDecorator =>
  Field((given) => input.readText(given, rule), { type: String, maxLength: rule.max }, options);

/** What an upload answered. The service checks whose it is. */
export const FileUrl = (options?: Options): PropertyDecorator => Text({ max: 200 }, options);

export const Email = (options?: Options): PropertyDecorator =>
  Field(input.readEmail, { type: String, format: 'email' }, options);

export const Flag = (options?: Options): PropertyDecorator =>
  Field(input.readFlag, { type: Boolean }, options);

export const Choice = (choices: readonly string[], options?: Options): PropertyDecorator =>
  Field((given) => input.readChoice(given, choices), { type: String, enum: choices }, options);

const integer =
  (schema: object) =>
  (range: Range, options?: Options): PropertyDecorator =>
    Field((given) => input.readWholeNumber(given, range), { ...schema, ...bounds(range) }, options);

export const WholeNumber = integer({ type: 'integer' });
export const Pounds = integer(SCHEMAS.pounds);

const ANY_AMOUNT: Range = { min: -Infinity, max: Infinity };

/** An amount in piastres, whose limits are stated in pounds. */
export function Piastres(inPounds: Range, options?: Options): PropertyDecorator {
  const range = { min: inPounds.min * PIASTRES_PER_POUND, max: inPounds.max * PIASTRES_PER_POUND };
  const read = (given: unknown): number => {
    const amount = input.readWholeNumber(given, ANY_AMOUNT);
    if (amount < range.min || amount > range.max) throw new Refusal('AMOUNT_OUT_OF_RANGE', range);
    return amount;
  };
  return Field(read, { ...SCHEMAS.piastres, ...bounds(range) }, options);
}

export const ShownAmount = (): PropertyDecorator =>
  Piastres(
    { min: 0, max: 10_000_000 },
    { optional: true, description: 'What the person was shown. Any other amount is refused.' },
  );

export const Decimal = (range: Range, options?: Options): PropertyDecorator =>
  Field((given) => input.readNumber(given, range), { type: Number, ...bounds(range) }, options);

export const CalendarDate = (options?: Options): PropertyDecorator =>
  Field(input.readDate, SCHEMAS.date, options);

export const ClockTime = (options?: Options): PropertyDecorator =>
  Field(input.readClockTime, { type: String, example: '09:00' }, options);

/** Becomes a `Date`. */
export const Moment = (options?: Options): PropertyDecorator =>
  Field(
    input.readMoment,
    { type: String, description: 'ISO 8601. Without an offset, it is Cairo time.' },
    options,
  );

const placeId =
  (find: typeof placeOf) =>
  (options?: Options): PropertyDecorator =>
    Field(
      (given) => find(input.readFigures(given)).id,
      { type: String, example: 'cairo' },
      options,
    );

/** A city or a governorate. */
export const PlaceId = placeId(placeOf);
export const CityId = placeId(cityOf);

export const Nested = (type: Type<object>, options?: Options): PropertyDecorator =>
  Field((given) => readRequest(type, given), { type }, options);
