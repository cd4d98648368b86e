import { SubscribeMessage } from '@nestjs/websockets';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Payload, SocketEvents } from '../realtime/socket-events';
import { Positions } from './positions';
import { TripCoordinates } from './tracking.requests';
import type { CarPosition } from './tracking.responses';

@SocketEvents()
export class TrackingGateway {
  constructor(private readonly positions: Positions) {}

  @SubscribeMessage('trip:location')
  record(
    @Me() me: SignedInUser,
    @Payload(TripCoordinates) { tripId, ...point }: TripCoordinates,
  ): Promise<CarPosition> {
    return this.positions.record(me.id, tripId, point);
  }
}
