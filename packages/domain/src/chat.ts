import { DEAL_KINDS, type DealKind, type DealProgress } from './deals';
import { DAY, later } from './durations';
import { Refusal } from './refusal';

export const MESSAGE_LENGTH = { max: 1000, multiline: true } as const;
export const CLIENT_ID_LENGTH = { max: 100 } as const;
export const MAX_MESSAGES_PER_MINUTE = 300;
const OPEN_AFTER_COMPLETION = 7 * DAY;

export const CHAT_STATES = ['waiting', 'open', 'read_only'] as const;
export type ChatState = (typeof CHAT_STATES)[number];

/** A booking, rental or service job has one thread. */
export interface Thread {
  kind: DealKind;
  id: string;
}

const ID_FIELDS = {
  booking: 'bookingId',
  rental: 'rentalId',
  service_request: 'requestId',
} as const satisfies Record<DealKind, string>;

/** How a message or a socket event names its thread. */
export type ThreadName = { [Field in (typeof ID_FIELDS)[DealKind]]?: string | null };

export function nameOfThread({ kind, id }: Thread): ThreadName {
  return { [ID_FIELDS[kind]]: id };
}

export function threadNamedBy(name: ThreadName): Thread {
  const [thread, another] = DEAL_KINDS.flatMap((kind) => {
    const id = name[ID_FIELDS[kind]];
    return id ? { kind, id } : [];
  });
  if (!thread || another) throw new Refusal('NAME_ONE_THREAD').at(ID_FIELDS.booking);
  return thread;
}

export function chatStateOf({ stage, endedAt }: DealProgress, now: Date): ChatState {
  if (stage === 'unagreed') return 'waiting';
  if (stage === 'cancelled') return 'read_only';
  return endedAt && now >= later(endedAt, OPEN_AFTER_COMPLETION) ? 'read_only' : 'open';
}
