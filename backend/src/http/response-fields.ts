// Describes response fields for the OpenAPI document. Import it as `Out`.
import type { Type } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';

interface Options {
  nullable?: boolean;
  list?: boolean;
  description?: string;
}

type Field = (options?: Options) => PropertyDecorator;

export const SCHEMAS = {
  id: { type: String, format: 'uuid' },
  piastres: { type: 'integer', format: 'piastres' },
  pounds: { type: 'integer', format: 'pounds' },
  date: { type: String, format: 'date' },
} as const;

function field(schema: object): Field {
  return ({ list, ...options } = {}) =>
    ApiProperty({ ...schema, ...options, isArray: list } as ApiPropertyOptions);
}

export const Id = field(SCHEMAS.id);
export const Text = field({ type: String });
export const Flag = field({ type: Boolean });
export const WholeNumber = field({ type: 'integer' });
export const Decimal = field({ type: Number });
export const Piastres = field(SCHEMAS.piastres);
export const Pounds = field(SCHEMAS.pounds);
export const CalendarDate = field(SCHEMAS.date);
export const Instant = field({ type: String, format: 'date-time' });
export const Details = field({
  type: 'object',
  additionalProperties: { oneOf: [{ type: 'string' }, { type: 'number' }] },
});

export function Choice(choices: readonly string[], options?: Options): PropertyDecorator {
  return field({ type: String, enum: choices })(options);
}

export function Nested(type: Type, options?: Options): PropertyDecorator {
  return field({ type })(options);
}
