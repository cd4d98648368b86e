import { CLIENT_ID_LENGTH, MESSAGE_LENGTH, type ThreadName } from '@intercity/domain/chat';
import { readText } from '@intercity/domain/input';
import { Refusal } from '@intercity/domain/refusal';
import * as In from '../http/request-fields';

/** Measured in code units, not in what people see as characters, since it goes in an index. */
function readClientId(given: unknown): string {
  const clientId = readText(given, CLIENT_ID_LENGTH);
  if (clientId.length > CLIENT_ID_LENGTH.max) throw new Refusal('TOO_LONG', CLIENT_ID_LENGTH);
  return clientId;
}

class InThread implements ThreadName {
  @In.Id({ optional: true }) bookingId?: string;
  @In.Id({ optional: true }) rentalId?: string;
  @In.Id({ optional: true }) requestId?: string;
}

export class NewMessage extends InThread {
  @In.Text(MESSAGE_LENGTH) body!: string;
  @In.Field(readClientId, { type: String }) clientId!: string;
}

export class MessagesSeen extends InThread {
  /** The newest one seen. Otherwise all. */
  @In.Id({ optional: true }) upToId?: string;
}
