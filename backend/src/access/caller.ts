import type { Standing } from '@intercity/domain/people';
import { Refusal } from '@intercity/domain/refusal';
import type { Request } from 'express';

export interface SignedInUser extends Standing {
  role: 'user';
  id: string;
  sessionId: string;
  isSuspended: boolean;
}

export interface SignedInOperator {
  role: 'operator';
  id: string;
  sessionId: string;
}

export type Caller = SignedInUser | SignedInOperator;
export type Role = Caller['role'];

export interface CallerRequest extends Request {
  caller?: Caller;
}

export function assertDriverVerified({ driverVerified }: Standing): void {
  if (!driverVerified) throw new Refusal('DRIVER_NOT_VERIFIED');
}
