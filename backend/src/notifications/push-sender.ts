import type { Notice } from '@intercity/domain/notice';

export abstract class PushSender {
  /** Null forgets the token. */
  abstract register(userId: string, token: string | null): Promise<void>;
  /** Call it inside the command's transaction, so that the person is told exactly once. */
  abstract deliver(userId: string, notice: Notice): Promise<void>;
}
