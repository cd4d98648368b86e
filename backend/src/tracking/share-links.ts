import { toInstant } from '@intercity/domain/cairo-time';
import { Refusal } from '@intercity/domain/refusal';
import { shareLinkExpiry } from '@intercity/domain/tracking';
import { hasTripEnded } from '@intercity/domain/trip';
import { Injectable } from '@nestjs/common';
import { isLinkToken, newLinkToken } from '../access/link-tokens';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import type { Trip } from '../trips/trip.entity';
import { AccountDeleted } from '../users/account.events';
import type { ShareLink } from './share-link.entity';
import type { ShareLinkView } from './tracking.responses';
import { type Traveller, Travellers } from './travellers';

// The update changes nothing, and makes the statement return the link that is already there.
const CREATE_OR_REUSE = `
  INSERT INTO share_links (id, "createdAt", "makerId", "tripId", token) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT ("makerId", "tripId") WHERE "revokedAt" IS NULL DO UPDATE SET "revokedAt" = NULL
  RETURNING *`;

const REVOKE = 'UPDATE share_links SET "revokedAt" = $2 WHERE "makerId" = $1';

function toShareLinkView({ id, token }: ShareLink, trip: Trip, address: string): ShareLinkView {
  const expiresAt = toInstant(shareLinkExpiry(trip));
  return { id, tripId: trip.id, token, url: `${address}/s/${token}`, expiresAt };
}

/** A person has one link for a trip, so one tap takes it back from everyone who was sent it. */
@Injectable()
export class ShareLinks {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly travellers: Travellers,
    events: EventBus,
  ) {
    events.on(AccountDeleted, ({ userId }) =>
      db.rows(`${REVOKE} AND "revokedAt" IS NULL`, [userId, clock.now()]),
    );
  }

  async create(makerId: string, tripId: string, address: string): Promise<ShareLinkView> {
    const { trip } = await this.travellers.getAboard(makerId, tripId);
    if (hasTripEnded(trip.status)) throw new Refusal('NOTHING_TO_SHARE');
    const values = [newId(), this.clock.now(), makerId, tripId, newLinkToken()];
    return toShareLinkView(await this.db.one<ShareLink>(CREATE_OR_REUSE, values), trip, address);
  }

  async current(makerId: string, trip: Trip, address: string): Promise<ShareLinkView | null> {
    const link = await this.db.row<ShareLink>(
      'SELECT * FROM share_links WHERE "makerId" = $1 AND "tripId" = $2 AND "revokedAt" IS NULL',
      [makerId, trip.id],
    );
    return link && !this.hasExpired(trip) ? toShareLinkView(link, trip, address) : null;
  }

  async revoke(makerId: string, linkId: string): Promise<void> {
    await this.db.one(`${REVOKE} AND id = $3 RETURNING id`, [makerId, this.clock.now(), linkId]);
  }

  /** A link shows no more than its maker may see, so it ends when they give up their seat. */
  async follow(token: string): Promise<Traveller | 'unknown' | 'ended'> {
    if (!isLinkToken(token)) return 'unknown';
    const link = await this.db.row<ShareLink>('SELECT * FROM share_links WHERE token = $1', [
      token,
    ]);
    if (!link) return 'unknown';
    const maker = await this.travellers.find(link.makerId, link.tripId);
    const hasEnded = link.revokedAt || !maker || maker.hasCancelled || this.hasExpired(maker.trip);
    return hasEnded ? 'ended' : maker;
  }

  private hasExpired(trip: Trip): boolean {
    return this.clock.now() >= shareLinkExpiry(trip);
  }
}
