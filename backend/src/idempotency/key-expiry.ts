import { Injectable } from '@nestjs/common';
import { Deadlines } from '../deadlines/deadlines';
import { IdempotencyKey } from './idempotency-key.entity';

@Injectable()
export class KeyExpiry {
  constructor(deadlines: Deadlines) {
    deadlines.expire(IdempotencyKey, '"expiresAt" <= $1');
  }
}
