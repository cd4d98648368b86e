// Opening the camera can close the app on a phone with little memory, so these forms are saved.
import { useAutosave } from '../../hooks/useAutosave';
import { createAccountStore } from '../../storage/accountStore';

const drafts = createAccountStore<Record<string, object | undefined>>('rentalDrafts', {});

export function draftOr<Values>(key: string, blank: Values): Values {
  return { ...blank, ...drafts.getState()[key] };
}

/** Saves the values as they change. Call the returned function once they have been sent. */
export function useDraft(key: string, values: object): () => void {
  useAutosave({ [key]: values }, drafts.setState);
  return () => void drafts.setState({ [key]: undefined });
}
