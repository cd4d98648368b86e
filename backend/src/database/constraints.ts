import type { ErrorCode } from '@intercity/domain/codes';
import { Refusal } from '@intercity/domain/refusal';

const refusals = new Map<unknown, () => Refusal>();

/** Names a constraint that a request can breach, and says how such a request is refused. */
export function refusing(constraint: string, code: ErrorCode, field?: string): string {
  refusals.set(constraint, () => (field ? new Refusal(code).at(field) : new Refusal(code)));
  return constraint;
}

export function refusalForBreach(error: unknown): Refusal | undefined {
  return refusals.get((error as { constraint?: string }).constraint)?.();
}
