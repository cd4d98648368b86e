import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import DataLoader from 'dataloader';
import { Secret } from '../config/secret';
import type { Caller, Role } from './caller';

interface Claims {
  role: Role;
  sessionId: string;
}

/** Gives the callers of those sessions that are still good. */
type SessionLookup = (sessionIds: readonly string[]) => Promise<Caller[]>;

export function bearerToken(authorization = ''): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

/** A token only names a stored session, so ending the session ends the token on every server. */
@Injectable()
export class Tokens {
  private readonly jwt: JwtService;
  private readonly lookups = new Map<Role, DataLoader<string, Caller | undefined>>();

  constructor({ key }: Secret) {
    this.jwt = new JwtService({ secret: key, verifyOptions: { algorithms: ['HS256'] } });
  }

  /** Requests that arrive together share one statement. Nothing is remembered after it. */
  lookUpSessions(role: Role, lookup: SessionLookup): void {
    const inOrder = async (ids: readonly string[]): Promise<(Caller | undefined)[]> => {
      const callers = await lookup(ids);
      return ids.map((id) => callers.find(({ sessionId }) => sessionId === id));
    };
    this.lookups.set(
      role,
      new DataLoader(inOrder, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate }),
    );
  }

  issue(claims: Claims): string {
    return this.jwt.sign(claims);
  }

  async callerOf(token: unknown): Promise<Caller> {
    const claims = this.claimsOf(token);
    const caller = claims && (await this.lookups.get(claims.role)?.load(claims.sessionId));
    if (!caller) throw new Refusal('SIGN_IN_REQUIRED');
    return caller;
  }

  private claimsOf(token: unknown): Claims | undefined {
    try {
      return this.jwt.verify<Claims>(token as string);
    } catch {
      return undefined;
    }
  }
}
