import { COMMAND_NAMES } from './commands';

type Counts = Record<string, number>;

/** Plain data, so that it can pass between processes. */
export interface Tally {
  steps: number;
  succeeded: Counts;
  refused: Counts;
  reached: Counts;
}

export const emptyTally = (): Tally => ({ steps: 0, succeeded: {}, refused: {}, reached: {} });

export function count(counts: Counts, name: string, times = 1): void {
  counts[name] = (counts[name] ?? 0) + times;
}

export function addTo(total: Tally, more: Tally): void {
  total.steps += more.steps;
  for (const part of ['succeeded', 'refused', 'reached'] as const) {
    for (const [name, times] of Object.entries(more[part])) count(total[part], name, times);
  }
}

export function commandsBelow(successes: number, { succeeded }: Tally): string[] {
  return COMMAND_NAMES.filter((name) => (succeeded[name] ?? 0) < successes);
}

export function tableOf({ succeeded, refused, reached }: Tally): string {
  const row = (name: string, ...cells: (string | number | undefined)[]): string =>
    name.padEnd(52) + cells.map((cell = 0) => String(cell).padStart(10)).join('');
  return [
    row('Command', 'Succeeded', 'Refused'),
    ...COMMAND_NAMES.map((name) => row(name, succeeded[name], refused[name])),
    '',
    row('Situation', 'Reached'),
    ...Object.keys(reached)
      .sort()
      .map((name) => row(name, reached[name])),
  ].join('\n');
}
