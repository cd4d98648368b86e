import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { describeOnPostgres } from './test-server';

/** For tests that need one of Debian's programs beside PostgreSQL. CI never skips them. */
export const describeWith = (program: string) =>
  process.env.CI || spawnSync('which', [program]).status === 0 ? describeOnPostgres : describe.skip;

/** Another program, run for a test. */
export class Program {
  private readonly process: ChildProcess;
  private readonly ended: Promise<unknown>;
  private output = '';

  constructor(command: string, options: string[], env = process.env) {
    this.process = spawn(command, options, { env });
    this.ended = once(this.process, 'close');
    for (const stream of [this.process.stdout!, this.process.stderr!]) {
      stream.on('data', (chunk) => {
        this.output += chunk;
        this.process.emit('output');
      });
    }
  }

  /** Waits for output that matches, and consumes it. */
  async prints(pattern: RegExp) {
    while (!pattern.test(this.output)) {
      const { exitCode, signalCode } = this.process;
      if (exitCode !== null || signalCode) throw new Error(`It ended with: ${this.output}`);
      await Promise.race([once(this.process, 'output'), this.ended]);
    }
    const match = pattern.exec(this.output)!;
    this.output = this.output.replace(match[0], '');
    return match;
  }

  /** Returns the exit code, which is null if the signal ended it. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.process.kill(signal);
    await this.ended;
    return this.process.exitCode;
  }
}
