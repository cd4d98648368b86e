import type { CallOptions, UploadedFile } from '@intercity/api-client';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { photoForm } from '../../../device/photoForm';
import { randomId } from '../../../storage/randomId';

export type SendPhoto = (body: FormData, options: CallOptions) => Promise<UploadedFile>;

export interface Upload {
  id: string;
  uri: string;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

interface PhotoUploads {
  uploads: Upload[];
  add(uris: string[]): void;
  retry(): void;
  discard(id: string): void;
}

const queued = (uri: string): Upload => ({ id: randomId(), uri, progress: 0 });

const withFailedRequeued = (uploads: Upload[]): Upload[] => [
  ...uploads.filter(({ error }) => !error),
  ...uploads.filter(({ error }) => error).map(({ uri }) => queued(uri)),
];

/** Sends one photo at a time, which keeps their order and suits a weak signal. */
export function usePhotoUploads(send: SendPhoto, onSent: (fileUrl: string) => void): PhotoUploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const discard = (id: string): void => setUploads((all) => all.filter((one) => one.id !== id));
  const { id, uri } = uploads.find(({ error }) => !error) ?? {};

  const start = useEffectEvent(send);
  const finish = useEffectEvent(onSent);
  useEffect(() => {
    if (!id || !uri) return;
    const stopping = new AbortController();
    const update = (changes: Partial<Upload>): void =>
      setUploads((all) => all.map((one) => (one.id === id ? { ...one, ...changes } : one)));
    const onUploadProgress = (progress: number): void => update({ progress });

    photoForm(uri)
      .then((body) => start(body, { signal: stopping.signal, onUploadProgress }))
      .then(({ fileUrl }) => {
        if (!stopping.signal.aborted) finish(fileUrl);
        discard(id);
      })
      .catch((error: unknown) => update({ error }));
    return () => stopping.abort();
  }, [id, uri]);

  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && setUploads(withFailedRequeued)),
    [],
  );

  return {
    uploads,
    add: (uris) => setUploads((all) => [...all, ...uris.map(queued)]),
    retry: () => setUploads(withFailedRequeued),
    discard,
  };
}
