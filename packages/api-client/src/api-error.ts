import { ERRORS } from '@intercity/domain/codes';
import { type ErrorBody, Refusal } from '@intercity/domain/refusal';

function isErrorBody(body: unknown): body is ErrorBody {
  return String((body as Partial<ErrorBody> | undefined)?.code) in ERRORS;
}

/** Every way that a call can fail. `status` is missing when no answer came. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number | undefined,
    answer?: unknown,
  ) {
    const body = isErrorBody(answer)
      ? answer
      : new Refusal(status ? 'INTERNAL_ERROR' : 'UNREACHABLE').toJSON();
    super(body.message);
    this.body = body;
  }

  /** The server did not decide against it, so the same call may yet succeed. */
  get isRetryable(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

/** The server said no, so sending the same again would not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.isRetryable;
