import { ApiError } from '@intercity/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action {
  run(): void;
  isPending: boolean;
  error: Error | null;
  /** No answer came, so the server may or may not have acted. */
  isUnanswered: boolean;
}

/** Tracks something that a tap starts. A second tap while it runs does nothing. */
export function useAction(perform: () => Promise<unknown>): Action {
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => perform(),
    onSettled: () => (isRunning.current = false),
  });
  const run = (): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate();
  };
  return { run, isPending, error, isUnanswered: error instanceof ApiError && error.isRetryable };
}
