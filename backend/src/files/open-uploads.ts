import { MAX_PHOTOS_AT_ONCE } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { finished, type Writable } from 'node:stream';

/** An upload waits whole in this server's memory, so one person may have only a few under way. */
@Injectable()
export class OpenUploads {
  private readonly senders = new Map<Writable, string>();

  admit(senderId: string, response: Writable): void {
    const open = [...this.senders.values()].filter((id) => id === senderId);
    if (open.length >= MAX_PHOTOS_AT_ONCE) throw new Refusal('RATE_LIMITED', { minutes: 1 });
    this.senders.set(response, senderId);
    finished(response, () => this.senders.delete(response));
  }
}
