// Opening the camera can close the app on a phone with little memory, so these forms are saved.
import { useEffect } from 'react';
import { createAccountStore } from '../../storage/accountStore';

const drafts = createAccountStore<Record<string, string | undefined>>('rentalDrafts', {});

export function draftOr<Values>(key: string, blank: Values): Values {
  return { ...blank, ...(JSON.parse(drafts.getState()[key] ?? '{}') as Partial<Values>) };
}

/** Saves the values as they change. Call the returned function once they have been sent. */
export function useDraft(key: string, values: object): () => void {
  const saved = JSON.stringify(values);
  useEffect(() => void drafts.setState({ [key]: saved }), [key, saved]);
  return () => void drafts.setState({ [key]: undefined });
}
