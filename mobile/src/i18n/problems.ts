import { ApiError } from '@intercity/api-client';
import { type Problem, Refusal } from '@intercity/domain/refusal';
import { t } from '.';
import './format';

export function problemText({ code, details }: Pick<Problem, 'code' | 'details'>): string {
  return t(`errors.${code}`, { replace: details });
}

export const causesOf = ({ body }: ApiError): Problem[] =>
  body.fields ? Object.values(body.fields) : [body];

/** Any failure, in the reader's language, with its cause where it has one. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return problemText(error);
  if (!(error instanceof ApiError)) return t('common.failed');
  return [...new Set(causesOf(error).map(problemText))].join('\n');
}
