import { MAX_BODY_DEPTH } from '@intercity/domain/limits';
import { type Problem, Refusal } from '@intercity/domain/refusal';
import type { ArgumentMetadata, PipeTransform, Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';

function assertPlainData(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_BODY_DEPTH) throw new Refusal('BODY_TOO_DEEP', { max: MAX_BODY_DEPTH });
  // class-transformer would try to call it.
  if (Object.hasOwn(value, 'constructor')) throw new Refusal('UNKNOWN_FIELD').at('constructor');
  for (const child of Object.values(value)) assertPlainData(child, depth + 1);
}

function problemsOf({ property, value, constraints }: ValidationError): [string, Problem][] {
  const fallback = constraints?.whitelistValidation ? 'UNKNOWN_FIELD' : 'REQUIRED';
  const { fields, ...problem } = (
    value instanceof Refusal ? value : new Refusal(fallback)
  ).toJSON();
  if (!fields) return [[property, problem]];
  return Object.entries(fields).map(([name, inner]) => [`${property}.${name}`, inner]);
}

/** Turns untrusted data into a request object, or refuses with every field at fault. */
export function readRequest<Request extends object>(
  type: Type<Request>,
  data: unknown = {},
): Request {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) {
    throw new Refusal('NOT_AN_OBJECT');
  }
  assertPlainData(data);
  const request = plainToInstance(type, data, { exposeUnsetFields: false });
  const errors = validateSync(request, { whitelist: true, forbidNonWhitelisted: true });
  if (errors.length === 0) return request;

  const problems = errors.flatMap(problemsOf);
  const refusal = new Refusal('VALIDATION_FAILED');
  refusal.fields = Object.fromEntries(problems);
  refusal.message = problems.map(([name, { message }]) => `${name}: ${message}`).join(' ');
  throw refusal;
}

export class RequestPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    return (type === 'body' || type === 'query') && metatype ? readRequest(metatype, value) : value;
  }
}
