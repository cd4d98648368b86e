import type { OpenAPIObject } from '@nestjs/swagger';

/** The part of OpenAPI's schemas that the API uses. */
export interface Schema {
  type?: string;
  format?: string;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  nullable?: boolean;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

/** Puts what each reference names in its place. */
export function inlined<Part>(part: Part, document: OpenAPIObject): Part {
  return JSON.parse(JSON.stringify(part), (_key, value) => {
    if (value?.$ref)
      return inlined(document.components!.schemas![value.$ref.split('/').pop()], document);
    return value?.allOf ? { ...value.allOf[0], nullable: value.nullable } : value;
  });
}

function hasType(value: unknown, type?: string) {
  if (type === 'integer') return Number.isInteger(value);
  return type === (Array.isArray(value) ? 'array' : typeof value);
}

/** Where a value differs from its schema. An undeclared field counts, since that is how one leaks. */
export function mismatches(value: unknown, schema: Schema | undefined, at = 'answer'): string[] {
  if (!schema) return [`${at} is not declared`];
  if (value === null) return schema.nullable ? [] : [`${at} is null`];
  const { type, items, properties, required = [] } = schema;
  if (!hasType(value, type) || schema.enum?.includes(value as string) === false) {
    return [`${at} is ${JSON.stringify(value)}`];
  }
  if (Array.isArray(value)) return value.flatMap((item) => mismatches(item, items, `${at}[]`));
  if (!properties) return [];
  return [...new Set([...required, ...Object.keys(value!)])].flatMap((name) =>
    mismatches(Reflect.get(value!, name), properties[name], `${at}.${name}`),
  );
}
