export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function later(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

export function earlier(moment: Date, milliseconds: number): Date {
  return later(moment, -milliseconds);
}

export function earliest(first: Date, second: Date): Date {
  return first <= second ? first : second;
}
