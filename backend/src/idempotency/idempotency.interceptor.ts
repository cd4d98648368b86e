import { createHash } from 'node:crypto';
import { DAY, later } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { CallerRequest } from '../access/caller';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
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

class KeyUsedBefore extends Error {}

function fingerprintOf({ originalUrl, body, photo }: CommandRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([originalUrl, body ?? {}]))
    .update(photo?.thumbnail ?? '')
    .digest('base64');
}

function otherIdsIn(json: string | undefined, callerId: string): string[] {
  return [...new Set(json?.match(ANY_ID))].filter((id) => id !== callerId);
}

/**
 * Stores the key and the answer in the command's own transaction, so they exist only if it
 * succeeded. A concurrent repeat waits on the key's row, then gets that answer.
 */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<CommandRequest>();
    const key = request.get(HEADER);
    if (!key || !request.caller) return next.handle();
    if (key.length > MAX_KEY_LENGTH)
      throw new Refusal('TOO_LONG', { max: MAX_KEY_LENGTH }).at(HEADER);

    // Keyed, since a request can hold a password.
    const fingerprint = this.secret.hash(fingerprintOf(request));
    const claim = { callerId: request.caller.id, key, fingerprint };
    const answer = this.db
      .transaction(() => this.runOnce(claim, next))
      .catch((error: unknown) => {
        if (error instanceof KeyUsedBefore) return this.firstAnswer(claim);
        throw error;
      });
    return from(answer);
  }

  private async runOnce(claim: Claim, command: CallHandler<unknown>): Promise<unknown> {
    const { callerId, key, fingerprint } = claim;
    const now = this.clock.now();
    await this.db.ensure(CLAIM, [callerId, key, fingerprint, later(now, DAY), now], (claimed) =>
      claimed.length === 0 ? new KeyUsedBefore() : undefined,
    );

    const answer = await lastValueFrom(command.handle());
    const json = JSON.stringify(answer);
    await this.db.write(
      'UPDATE idempotency_keys SET answer = $3, "mentionedIds" = $4 WHERE "callerId" = $1 AND key = $2',
      [callerId, key, json, otherIdsIn(json, callerId)],
    );
    return answer;
  }

  private async firstAnswer({ callerId, key, fingerprint }: Claim): Promise<unknown> {
    const first = await this.db.manager.findOneByOrFail(IdempotencyKey, { callerId, key });
    if (first.fingerprint !== fingerprint) throw new Refusal('IDEMPOTENCY_KEY_REUSED');
    return first.answer ? JSON.parse(first.answer) : undefined;
  }
}
