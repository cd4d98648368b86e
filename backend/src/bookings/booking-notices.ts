import { toInstant } from '@intercity/domain/cairo-time';
import type { NoticeType } from '@intercity/domain/codes';
import type { Details } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { PushSender } from '../notifications/push-sender';
import { type Party, riderIdsOf } from './booking-store';
import type { Booking } from './booking.entity';

@Injectable()
export class BookingNotices {
  constructor(private readonly push: PushSender) {}

  tell(userId: string, booking: Booking, type: NoticeType, details?: Details): Promise<void> {
    const { id, fromPlaceId, toPlaceId, departAt, seats } = booking;
    return this.push.deliver(userId, {
      type,
      subject: { kind: 'booking', id },
      details: { fromPlaceId, toPlaceId, departAt: toInstant(departAt), seats, ...details },
    });
  }

  async tellRiders(booking: Party, type: NoticeType): Promise<void> {
    for (const riderId of riderIdsOf(booking)) await this.tell(riderId, booking, type);
  }
}
