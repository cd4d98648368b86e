import { CLIENT_ID_LENGTH, MESSAGE_LENGTH, type ThreadName } from '@intercity/domain/chat';
import { readIndexedText } from '@intercity/domain/input';
import * as In from '../http/request-fields';

const readClientId = (given: unknown): string => readIndexedText(given, CLIENT_ID_LENGTH);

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
