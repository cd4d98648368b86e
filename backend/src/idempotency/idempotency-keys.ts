import { DAY, later } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import type { CallerRequest } from '../access/caller';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { IdempotencyKey } from './idempotency-key.entity';

const HEADER = 'Idempotency-Key';
const MAX_KEY_LENGTH = 255;
const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

type CommandRequest = CallerRequest & { photo?: { thumbnail: Buffer } };
type Claim = Pick<IdempotencyKey, 'callerId' | 'key' | 'fingerprint'>;

const CLAIM = `
  INSERT INTO idempotency_keys AS used ("callerId", key, fingerprint, "expiresAt")
  VALUES ($1, $2, $3, $4)
  ON CONFLICT ("callerId", key) DO UPDATE SET fingerprint = $3, "expiresAt" = $4
    WHERE used."expiresAt" <= $5
  RETURNING 1`;

const STORE_ANSWER =
  'UPDATE idempotency_keys SET answer = $3, "mentionedIds" = $4 WHERE "callerId" = $1 AND key = $2';

class KeyUsedBefore extends Error {}

function otherIdsIn(json: string | undefined, callerId: string): string[] {
  return [...new Set(json?.match(ANY_ID))].filter((id) => id !== callerId);
}

/**
 * Stores the key and the answer in the command's own transaction, so they exist only if it
 * succeeded. A concurrent repeat waits on the key's row, then gets that answer.
 */
@Injectable()
export class IdempotencyKeys {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    deadlines: Deadlines,
  ) {
    deadlines.expire(IdempotencyKey, '"expiresAt" <= $1');
  }

  async once(request: CommandRequest, command: () => Promise<unknown>): Promise<unknown> {
    const key = request.get(HEADER);
    if (!key || !request.caller) return command();
    if (key.length > MAX_KEY_LENGTH) {
      throw new Refusal('TOO_LONG', { max: MAX_KEY_LENGTH }).at(HEADER);
    }

    const claim = { callerId: request.caller.id, key, fingerprint: this.fingerprintOf(request) };
    try {
      return await this.db.transaction(() => this.claimAndRun(claim, command));
    } catch (error) {
      if (error instanceof KeyUsedBefore) return this.firstAnswer(claim);
      throw error;
    }
  }

  /** Keyed, since a request can hold a password. */
  private fingerprintOf({ originalUrl, body, photo }: CommandRequest): string {
    return this.secret.hash(
      JSON.stringify([originalUrl, body ?? {}, photo?.thumbnail.toString('base64')]),
    );
  }

  private async claimAndRun(claim: Claim, command: () => Promise<unknown>): Promise<unknown> {
    const { callerId, key, fingerprint } = claim;
    const now = this.clock.now();
    await this.db.ensure(CLAIM, [callerId, key, fingerprint, later(now, DAY), now], (claimed) =>
      claimed.length === 0 ? new KeyUsedBefore() : undefined,
    );
    const answer = await command();
    const json = JSON.stringify(answer);
    await this.db.write(STORE_ANSWER, [callerId, key, json, otherIdsIn(json, callerId)]);
    return answer;
  }

  private async firstAnswer({ callerId, key, fingerprint }: Claim): Promise<unknown> {
    const first = await this.db.manager.findOneByOrFail(IdempotencyKey, { callerId, key });
    if (first.fingerprint !== fingerprint) throw new Refusal('IDEMPOTENCY_KEY_REUSED');
    return first.answer ? JSON.parse(first.answer) : undefined;
  }
}
