import type { CallOptions } from '@intercity/api-client';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

const mutationKey = ['singlePhoto'];

interface SinglePhoto {
  send(uri: string): void;
  /** Sends the same photo again, so a weak signal never costs a second shot. */
  retry(): void;
  /** From 0 to 100 while it is being sent. */
  percent?: number;
  error: Error | null;
}

export const useIsSendingPhoto = (): boolean => useIsMutating({ mutationKey }) > 0;

export function useSinglePhoto(
  upload: (uri: string, options: CallOptions) => Promise<unknown>,
): SinglePhoto {
  const [progress, setProgress] = useState(0);
  const { mutate, variables, isPending, error } = useMutation({
    mutationKey,
    mutationFn: (uri: string) => upload(uri, { onUploadProgress: setProgress }),
    onSettled: () => setProgress(0),
  });
  return {
    send: mutate,
    retry: () => variables && mutate(variables),
    percent: isPending ? Math.round(progress * 100) : undefined,
    error,
  };
}
