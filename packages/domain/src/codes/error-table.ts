/**
 * Each code's HTTP status and English message. A message may hold `{{name}}` or
 * `{{name, format}}`, which the refusal's details fill.
 */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;
