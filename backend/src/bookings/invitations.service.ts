import { assertMayRide, takesCompanions } from '@intercity/domain/booking-terms';
import { hasLapsed } from '@intercity/domain/bookings';
import { toInstant } from '@intercity/domain/cairo-time';
import { toPiastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { isLinkToken, newLinkToken } from '../access/link-tokens';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime';
import { Trip } from '../trips/trip.entity';
import { toTripView } from '../trips/trips.responses';
import { UsersService } from '../users/users.service';
import { Holds } from '../wallet/holds';
import { WalletService } from '../wallet/wallet.service';
import { BookingNotices } from './booking-notices';
import { BookingStore, riderIdsOf } from './booking-store';
import type { Booking } from './booking.entity';
import type { InvitationOffer, InvitationView } from './bookings.responses';
import type { Rider } from './bookings.service';
import { Invitation } from './invitation.entity';

/** Lets each extra seat of a booking be paid for by the person who will sit in it. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly users: UsersService,
    private readonly wallets: WalletService,
    private readonly holds: Holds,
    private readonly store: BookingStore,
    private readonly notices: BookingNotices,
  ) {}

  create(bookerId: string, bookingId: string): Promise<InvitationView> {
    return this.db.transaction(async () => {
      const { trip, booking } = await this.store.lockAs('passengerId', bookerId, bookingId);
      this.assertTakesCompanions(booking, trip);
      const invited = await this.db.manager.countBy(Invitation, { bookingId });
      if (invited >= booking.seats - 1) throw new Refusal('NO_SEAT_TO_SHARE');

      const { token } = await this.db.insert(Invitation, {
        id: newId(),
        createdAt: this.clock.now(),
        bookingId,
        token: newLinkToken(),
        companionId: null,
        holdId: null,
      });
      return { token };
    });
  }

  /** For a link that reached the wrong person. */
  withdraw(bookerId: string, token: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.store.lockAs('passengerId', bookerId, (await this.find(token)).bookingId);
      if ((await this.find(token)).companionId) throw new Refusal('INVITATION_TAKEN');
      await this.db.delete(Invitation, { token });
    });
  }

  async offerTo(rider: Rider, token: string): Promise<InvitationOffer> {
    const invitation = await this.find(token);
    const booking = await this.store.get(invitation.bookingId);
    const trip = await this.db.get(Trip, booking.tripId);
    const isAboard = riderIdsOf(booking).includes(rider.id);
    if (!isAboard) this.assertMayAccept(rider, invitation, trip, booking);

    const driver = await this.users.publicProfileOf(trip.driverId);
    return {
      bookingId: booking.id,
      isAboard,
      status: booking.status,
      booker: await this.users.publicProfileOf(booking.passengerId),
      trip: toTripView(trip, driver, { withPlate: false }),
      fromIndex: booking.fromIndex,
      toIndex: booking.toIndex,
      departAt: toInstant(booking.departAt),
      seatPrice: booking.seatPrice,
    };
  }

  accept(riderId: string, token: string): Promise<Booking> {
    return this.db.transaction(async () => {
      const rider = await this.users.lockActive(riderId);
      const { trip, booking } = await this.store.lock((await this.find(token)).bookingId);
      // Someone else may have taken it while we waited for the lock.
      const invitation = await this.find(token);
      const aboard = (await this.store.liveOn(trip.id)).flatMap(riderIdsOf);
      if (aboard.includes(rider.id)) throw new Refusal('ALREADY_BOOKED');
      this.assertMayAccept(rider, invitation, trip, booking);

      const amount = toPiastres(booking.seatPrice);
      const cause = { purpose: 'companion_seat', refKind: 'booking', refId: booking.id } as const;
      await this.wallets.lock([booking.passengerId, rider.id]);
      const holdId = await this.holds.place(rider.id, amount, cause);
      await this.holds.reduce(booking.holdId, amount);
      await this.db.update(Invitation, invitation, { companionId: rider.id, holdId });
      await this.notices.tell(booking.passengerId, booking, 'companion_paid', { refund: amount });
      this.realtime.refresh([booking.driverId]);
      return booking;
    });
  }

  private assertMayAccept(
    rider: Rider,
    invitation: Invitation,
    trip: Trip,
    booking: Booking,
  ): void {
    this.assertTakesCompanions(booking, trip);
    if (invitation.companionId) throw new Refusal('INVITATION_TAKEN');
    assertMayRide(trip, rider);
  }

  private assertTakesCompanions(booking: Booking, trip: Trip): void {
    const now = this.clock.now();
    if (!takesCompanions(booking, trip) || hasLapsed(booking, now) || now >= trip.closesAt) {
      throw new Refusal('INVITATION_ENDED');
    }
  }

  private async find(token: string): Promise<Invitation> {
    if (!isLinkToken(token)) throw new Refusal('NOT_FOUND');
    return this.db.one<Invitation>('SELECT * FROM invitations WHERE token = $1', [token]);
  }
}
