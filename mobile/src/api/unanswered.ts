import { DAY } from '@intercity/domain/durations';
import { createAccountStore } from '../storage/accountStore';
import { randomId } from '../storage/randomId';

/** A command that was sent, and may or may not have happened. */
interface Attempt {
  request: string;
  idempotencyKey: string;
  sentAt: number;
  /** The records that the app has opened or changed since. */
  seenIds: string[];
}

const store = createAccountStore('unansweredCommands', { attempts: [] as Attempt[] });

/** The server remembers a key for a day. */
const liveAttempts = (): Attempt[] =>
  store.getState().attempts.filter(({ sentAt }) => Date.now() - sentAt < DAY);

const idOf = (record: unknown): string | undefined => (record as { id?: string } | null)?.id;

/** Resumes the same request if it is unanswered. It is saved before it can be sent. */
export async function beginAttempt(request: string): Promise<Attempt> {
  const attempts = liveAttempts();
  const earlier = attempts.find((attempt) => attempt.request === request);
  if (earlier) return earlier;
  const attempt = { request, idempotencyKey: randomId(), sentAt: Date.now(), seenIds: [] };
  await store.setState({ attempts: [...attempts, attempt] });
  return attempt;
}

export function endAttempt({ request }: Attempt): void {
  store.setState({ attempts: liveAttempts().filter((attempt) => attempt.request !== request) });
}

export function hasSeen({ seenIds }: Attempt, record: unknown): boolean {
  return seenIds.some((id) => id === idOf(record));
}

/** Give it the input of every call that is answered. */
export function noteSeen(input: unknown): void {
  const [id, attempts] = [idOf(input), liveAttempts()];
  if (!id || attempts.every((attempt) => hasSeen(attempt, input))) return;
  store.setState({
    attempts: attempts.map((attempt) => ({ ...attempt, seenIds: [...attempt.seenIds, id] })),
  });
}
