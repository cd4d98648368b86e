import { type ErrorCode, ERRORS } from './codes';
import { piastres, poundsFigure } from './money';

/** Values for the `{{placeholders}}` of a message. */
export type Details = Record<string, string | number>;

export interface Problem {
  code: ErrorCode;
  message: string;
  details?: Details;
}

/** What the API answers when it refuses. */
export interface ErrorBody extends Problem {
  fields?: Record<string, Problem>;
}

function englishMessage(code: ErrorCode, details: Details = {}): string {
  return ERRORS[code][1].replace(/{{(\w+)(?:, (\w+))?}}/g, (_, name: string, format?: string) =>
    format === 'money'
      ? `EGP ${poundsFigure(piastres(Number(details[name])))}`
      : String(details[name]),
  );
}

/** A rule said no. The code is stable, and each client words it in the reader's language. */
export class Refusal extends Error {
  fields?: Record<string, Problem>;

  constructor(
    readonly code: ErrorCode,
    readonly details?: Details,
  ) {
    super(englishMessage(code, details));
  }

  get status(): number {
    return ERRORS[this.code][0];
  }

  /** Names the input at fault, so that a form shows the message beside it. */
  at(field: string): this {
    this.fields = { [field]: { code: this.code, message: this.message, details: this.details } };
    return this;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details, fields: this.fields };
  }
}

/** The result of a rule, or its refusal as a value. */
export function attempt<Value>(rule: () => Value): Value | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** The result of a rule, or nothing if it refuses. */
export function ifValid<Value>(rule: () => Value): Value | undefined {
  const outcome = attempt(rule);
  return outcome instanceof Refusal ? undefined : outcome;
}

/** Why a rule refuses, or nothing if it does not. */
export function refusalOf(rule: () => unknown): Refusal | undefined {
  const outcome = attempt(rule);
  return outcome instanceof Refusal ? outcome : undefined;
}
