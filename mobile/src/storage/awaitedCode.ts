import { SIGN_IN_CODE_LIFETIME } from '@intercity/domain/limits';
import { createAccountStore } from './accountStore';

export interface AwaitedCode {
  phone: string;
  sentAt: number;
}

// Saved, since a phone that is short of memory closes the app while its owner reads the message.
const useStore = createAccountStore<{ awaited?: AwaitedCode }>('awaitedCode', {});

export const awaitCode = (phone: string): void =>
  useStore.setState({ awaited: { phone, sentAt: Date.now() } });

export const stopAwaitingCode = (): void => useStore.setState({ awaited: undefined });

const launchedAt = Date.now();

/** The last code sent, unless it had expired when the app opened. */
export const useAwaitedCode = (): AwaitedCode | undefined =>
  useStore(({ awaited }) =>
    awaited && awaited.sentAt + SIGN_IN_CODE_LIFETIME > launchedAt ? awaited : undefined,
  );
