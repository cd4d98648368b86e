/** Set by `npm run simulate`, which repeats the races and crashes many more times. */
export const isLongRun = Boolean(process.env.LONG_RUN);

/** Prints a long run's figures, without the stack that Jest adds to `console.log`. */
export function report(line: string) {
  if (isLongRun) process.stdout.write(`${line}\n`);
}
