import { ApiError } from '@intercity/api-client';
import { type Problem, Refusal } from '@intercity/domain/refusal';
import { t } from '.';
import './format';

export function problemText({ code, details }: Pick<Problem, 'code' | 'details'>): string {
  return t(`errors.${code}`, { replace: details });
}

/** Any failure, in the reader's language, with its cause where it has one. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return problemText(error);
  if (!(error instanceof ApiError)) return t('common.failed');
  const causes = Object.values(error.body.fields ?? { whole: error.body });
  return [...new Set(causes.map(problemText))].join('\n');
}
