// The camera or a bank's app can close ours on a phone with little memory, so forms are saved.
import { createAccountStore } from '../storage/accountStore';
import { useAutosave } from './useAutosave';

const drafts = createAccountStore<Record<string, object | undefined>>('formDrafts', {});

export function draftOr<Values>(key: string, blank: Values): Values {
  return { ...blank, ...drafts.getState()[key] };
}

export const discardDraft = (key: string): void => void drafts.setState({ [key]: undefined });

/** Saves a form from its first change until its draft is discarded. */
export function useDraft(key: string, form: { values: object; isDirty: boolean }): void {
  useAutosave(form.values, (values) => {
    if (form.isDirty || drafts.getState()[key]) drafts.setState({ [key]: values });
  });
}
