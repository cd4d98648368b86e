import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { type Api, createApi } from '@intercity/api-client';
import { cairoDate, cairoMoment } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { expect } from '@playwright/test';
import { copyOfTemplate } from '../../backend/test/support/databases';

export const OPERATOR = { email: 'operator@example.com', password: 'a long test password' };

/** The built product as a process of its own. Its clock starts on Monday 1 March 2027 at 08:00. */
export class Server {
  url!: string;
  private process!: ChildProcess;
  private database!: Awaited<ReturnType<typeof copyOfTemplate>>;
  private output = '';
  private shift = cairoMoment('2027-03-01', '08:00').getTime() - Date.now();

  async start(env: NodeJS.ProcessEnv) {
    this.database = await copyOfTemplate();
    this.process = fork(join(__dirname, '../../backend/dist/main.js'), {
      execArgv: ['--require', join(__dirname, 'shift-clock.cjs')],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {
        PORT: '0',
        SAMPLE_DATA: 'false',
        TOP_UP_GATEWAY: 'local',
        SWEEP_SECONDS: '1',
        LOG_LEVEL: 'error',
        OPERATOR_EMAIL: OPERATOR.email,
        OPERATOR_PASSWORD: OPERATOR.password,
        CLOCK_SHIFT: String(this.shift),
        ...this.database.env,
        ...env,
      },
    });
    this.process.stdout!.on('data', (chunk) => (this.output += chunk));
    this.url = await this.takeFromOutput(/App +(http\S+)\/app\//);
  }

  async stop() {
    this.process.kill('SIGKILL');
    await once(this.process, 'exit');
    await this.database.remove();
  }

  get loggedErrors() {
    return this.output.split('\n').filter((line) => line.startsWith('{"level":50'));
  }

  api(token?: string): Api {
    return createApi({ serverUrl: this.url, currentToken: () => token, onFailure() {} });
  }

  async operator() {
    return this.api((await this.api().call('signInOperator', { body: OPERATOR })).token);
  }

  codeSentTo(phone: string) {
    return this.takeFromOutput(new RegExp(`Sign-in code for \\${phone}: (\\d{6})`));
  }

  now() {
    return new Date(Date.now() + this.shift);
  }

  /** The Cairo date this many days from now. */
  date(daysAhead = 0) {
    return addDays(cairoDate(this.now()), daysAhead);
  }

  async pass(milliseconds: number) {
    this.shift += milliseconds;
    this.process.send(this.shift);
    await once(this.process, 'message');
  }

  private async takeFromOutput(pattern: RegExp) {
    await expect.poll(() => this.output, { timeout: 90_000, intervals: [25] }).toMatch(pattern);
    const [line, value] = pattern.exec(this.output)!;
    this.output = this.output.replace(line, '');
    return value!;
  }
}
