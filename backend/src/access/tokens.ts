import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Secret } from '../config/secret';
import type { Caller, Role } from './caller';

interface Claims {
  role: Role;
  sessionId: string;
}

type SessionLookup = (sessionId: string) => Promise<Caller | undefined>;

export function bearerToken(authorization = ''): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

/** A token only names a stored session, so ending the session ends the token on every server. */
@Injectable()
export class Tokens {
  private readonly jwt: JwtService;
  private readonly lookups = new Map<Role, SessionLookup>();

  constructor({ key }: Secret) {
    this.jwt = new JwtService({ secret: key, verifyOptions: { algorithms: ['HS256'] } });
  }

  lookUpSessions(role: Role, lookup: SessionLookup): void {
    this.lookups.set(role, lookup);
  }

  issue(claims: Claims): string {
    return this.jwt.sign(claims);
  }

  async callerOf(token: unknown): Promise<Caller> {
    const claims = this.claimsOf(token);
    const caller = claims && (await this.lookups.get(claims.role)?.(claims.sessionId));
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
