import type { Ticket } from '@intercity/api-client';
import { type Piastres, piastres, toPiastres } from '@intercity/domain/money';

/** For the seats that the reader pays for. */
export function ownMoney({
  seatPrice,
  seatCharge,
  ownSeats,
}: Ticket): Record<'held' | 'charge' | 'refund', Piastres> {
  const held = toPiastres(seatPrice, ownSeats);
  const charge = piastres(seatCharge * ownSeats);
  return { held, charge, refund: piastres(held - charge) };
}
