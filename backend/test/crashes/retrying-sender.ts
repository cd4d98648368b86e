import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Response, Test } from 'supertest';
import { until } from '../support/until';

/** Sends a write as the app does: again and again under one idempotency key, until it is answered. */
export class RetryingSender extends EventEmitter {
  acknowledged = 0;
  /** Attempts that the server had accepted, and then never answered. */
  cutOff = 0;
  /** Attempts that were told to try again. */
  turnedAway = 0;

  /** Returns the answer's body. A refusal or a 500 is a failure: a retry must never cause one. */
  async send(request: () => Test) {
    const key = randomUUID();
    const answer = await until(() => this.attempt(request().set('Idempotency-Key', key)));
    if (answer.error) throw new Error(`${answer.error.message}: ${answer.text}`);
    this.acknowledged++;
    this.emit('acknowledged');
    return answer.body;
  }

  private async attempt(request: Test): Promise<Response> {
    const answer = await request.catch((error: NodeJS.ErrnoException) => {
      if (!error.message.includes('ECONNREFUSED')) this.cutOff++;
      throw error;
    });
    if (answer.status !== 503 || !answer.get('Retry-After')) return answer;
    this.turnedAway++;
    throw new Error(answer.text);
  }
}
