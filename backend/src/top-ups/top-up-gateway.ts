import { HOUR } from '@intercity/domain/durations';
import type { Piastres } from '@intercity/domain/money';
import type { TopUpStatus } from '@intercity/domain/top-ups';
import type { PaymentSessions } from './payment-sessions';

interface GatewaySession {
  id: string;
  /** In milliseconds. Without it, the session waits for an operator. */
  lifetime?: number;
}

/** Where money comes in. A wallet is credited only when `status` says that a session is done. */
export abstract class TopUpGateway {
  abstract createSession(amount: Piastres): Promise<GatewaySession>;
  abstract status(id: string): Promise<TopUpStatus>;
}

/** The payer sends money to the company's account. It never expires, since a bank can be slow. */
export class TransferGateway implements TopUpGateway {
  constructor(private readonly sessions: PaymentSessions) {}

  async createSession(amount: Piastres): Promise<GatewaySession> {
    return { id: await this.sessions.open(amount) };
  }

  status(id: string): Promise<TopUpStatus> {
    return this.sessions.statusOf(id);
  }
}

/** For trying the product: no money moves, and the payer has an hour to say how the payment ends. */
export class LocalGateway extends TransferGateway {
  override async createSession(amount: Piastres): Promise<GatewaySession> {
    return { ...(await super.createSession(amount)), lifetime: HOUR };
  }
}
